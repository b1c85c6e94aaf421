import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/backend,packages}/**/*.test.ts"],
    // An embedded database takes seconds to start on a busy machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
