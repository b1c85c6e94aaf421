import { createObservable } from "../repositories/observable";

/** Whether any forecast on the device is made-up weather, which every screen then says. */
export const holdsSampleWeather = createObservable(false);
