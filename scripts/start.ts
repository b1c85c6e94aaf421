// `serve`, with the sandbox purchase switched on unless this is production.
if (process.env.NODE_ENV !== "production") process.env.BILLING ||= "sandbox";
process.argv.splice(2, 0, "serve");

await import("@apps/backend/cli/main");

export {};
