const { defineConfig } = require("@playwright/test");
const which = require("which");

const port = process.env.E2E_PORT ?? "8090";
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  projects: [
    { name: "e2e", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots" },
  ],
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      // Hinting on Linux rounds glyph widths, which phones do not.
      args: ["--font-render-hinting=none"],
    },
  },
  webServer: {
    command: `npm run dev -- --localhost --port ${port}`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
