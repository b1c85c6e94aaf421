import { Command } from "commander";

import { description, name, version } from "../../../package.json";
import { readSettings } from "../config";
import { describeError } from "../lib/describeError";
import { serve } from "./serve";

const program = new Command(name).description(description).version(version);

program
  .command("serve")
  .description("serve the API and the web app")
  .action(() => serve(readSettings(process.env)));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
