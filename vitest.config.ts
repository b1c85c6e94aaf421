import { defineConfig } from "vitest/config";

// An embedded database or a browser takes seconds to start on a busy machine.
const patience = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: "unit", include: ["{apps/backend,packages}/**/*.test.ts"], ...patience } },
      { test: { name: "reference", include: ["scripts/reference/*.test.ts"], ...patience } },
      {
        test: {
          name: "e2e",
          include: ["e2e/*.test.ts"],
          fileParallelism: false,
          expect: { poll: { timeout: 10_000 } },
          ...patience,
        },
      },
    ],
  },
});
