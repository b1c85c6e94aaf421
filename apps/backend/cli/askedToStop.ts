const CHECK_PARENT_EVERY_MS = 250;

/** Settles on SIGINT or SIGTERM, whether sent to this process or to the npm that runs it. */
export function askedToStop(): Promise<void> {
  return new Promise((resolve) => {
    // Ctrl-C can arrive twice under npm, from the terminal and from npm, so the handlers stay on.
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => resolve());

    // npm signals the script's shell, and Debian's dies without passing the signal on.
    if (process.env.npm_package_name !== "ocean-conditions") return;
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && resolve(), CHECK_PARENT_EVERY_MS).unref();
  });
}
