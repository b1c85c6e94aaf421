import { createContext } from "react";

/** Whether the page's forecast is over a day old. */
export const StaleContext = createContext(false);
