import { fileURLToPath } from "node:url";

import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect } from "vitest";

const SCREENSHOTS = fileURLToPath(new URL("../screenshots/", import.meta.url));

async function seriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run()");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Text and controls that stick out sideways, other than in a strip that scrolls that way. */
function overflowing(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (node) =>
      node !== null &&
      (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll("[dir=auto], [role], input")]
      .filter((node) => node.getBoundingClientRect().right > innerWidth + 1)
      .filter((node) => !node.closest("[aria-hidden=true], svg") && !scrollsSideways(node))
      .map((node) => node.textContent);
  });
}

/**
 * Checks the screen in light, in dark and at 320 pt for serious accessibility faults and for
 * overflow, and leaves a picture of each in e2e/screenshots.
 */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  const usual = page.viewportSize() ?? { width: 390, height: 844 };
  const looks = [
    ["light", "light", usual],
    ["dark", "dark", usual],
    ["narrow", "light", { width: 320, height: 568 }],
  ] as const;
  await page.evaluate(() => document.fonts.ready);
  for (const [look, colorScheme, viewport] of looks) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.screenshot({ path: `${SCREENSHOTS}${name}-${look}.png` });
    expect.soft(await seriousViolations(page), `${name}, ${look}`).toEqual([]);
    expect.soft(await overflowing(page), `${name}, ${look}`).toEqual([]);
  }
  await page.setViewportSize(usual);
}
