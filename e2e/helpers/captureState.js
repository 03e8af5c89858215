import { test } from "@playwright/test";
import { openApp, pauseClock } from "./app";

const WINDOW_SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

const HIDE_EXPO_OVERLAYS_CSS =
  "body > :not(#root), .__expo_fast_refresh { display: none !important }";

// Layout follows a resize over a few frames, and emits no event when it has settled.
const LAYOUT_DELAY_MS = 200;

/**
 * Declares a test that opens the app with the options of `openApp`, runs `prepareState(page)`, and writes
 * screenshots/<name>/<width>x<height>-<color scheme>.png at every window size.
 */
export function captureState(name, { prepareState, colorSchemes = ["light", "dark"], ...options }) {
  test(name, async ({ page }) => {
    page.on("dialog", (dialog) => dialog.accept());
    await openApp(page, options);
    await prepareState?.(page);
    // A paused clock keeps a timed state, such as Reward, on screen for every capture.
    await pauseClock(page);

    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      for (const { width, height } of WINDOW_SIZES) {
        await page.setViewportSize({ width, height });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.clock.runFor(50);
        await page.screenshot({
          path: `screenshots/${name}/${width}x${height}-${colorScheme}.png`,
          style: HIDE_EXPO_OVERLAYS_CSS,
        });
      }
    }
  });
}
