import type { BrowserContextOptions, Page } from "playwright-core";
import { expect, onTestFinished } from "vitest";

import { type Seed, storageEntries } from "../../apps/mobile/src/test/seed";
import { launchChromium } from "../setup/browser";
import type { TestServer } from "../setup/server";

type Launch = Seed & {
  /** A screen's address, such as "/surf". */
  path?: string;
  /** Such as `timezoneId`, `viewport`, `geolocation` or `permissions`. */
  browser?: BrowserContextOptions;
};

/**
 * Opens the app in a phone-sized browser until the test ends. Its clock starts at the server's
 * time, and `page.clock` moves it. An uncaught error in the page fails the test.
 */
export async function openApp(
  server: TestServer,
  { path = "/", browser: options, ...seed }: Launch = {},
): Promise<Page> {
  const browser = await launchChromium();
  const uncaught: Error[] = [];
  onTestFinished(async () => {
    await browser.close();
    expect(uncaught).toEqual([]);
  });

  const localStorage = storageEntries(seed).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "America/Los_Angeles",
    storageState: { cookies: [], origins: [{ origin: new URL(server.url).origin, localStorage }] },
    ...options,
  });
  page.setDefaultTimeout(15_000);
  page.on("pageerror", (error) => uncaught.push(error));
  await page.clock.install({ time: server.clock.nowMs });
  await page.goto(path);
  await page.getByRole("heading").first().waitFor();
  return page;
}

/** Presses the button of exactly this name on the screen in front. */
export function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Waits until the text is on the screen in front; screens behind it stay in the document. */
export function see(page: Page, text: string | RegExp): Promise<void> {
  const inFront = page.locator(":not([aria-hidden=true] *)").filter({ visible: true });
  return page.getByText(text).and(inFront).first().waitFor();
}

/** What a store holds on disk. */
export function savedData(page: Page, key: string) {
  return page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? "{}").data, key);
}
