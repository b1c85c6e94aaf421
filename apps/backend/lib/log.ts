/** Messages hold no coordinates, keys or tokens; pass errors through `describeError`. */
export type Log = Record<"info" | "warn" | "error", (message: string) => void>;

function writerFor(level: keyof Log): (message: string) => void {
  return (message) => {
    // A file's name or contents must not be able to forge a line or drive the terminal.
    const line = message.replace(/\p{Cc}+/gu, " ");
    process.stderr.write(`${new Date().toISOString()} ${level} ${line}\n`);
  };
}

/** Leaves stdout to a command's result. */
export const stderrLog: Log = {
  info: writerFor("info"),
  warn: writerFor("warn"),
  error: writerFor("error"),
};

export const silentLog: Log = { info() {}, warn() {}, error() {} };
