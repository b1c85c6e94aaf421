import { registerRootComponent } from "expo";

import "./global.css";
import { OceanApp } from "./src/components/root/OceanApp";

registerRootComponent(OceanApp);
