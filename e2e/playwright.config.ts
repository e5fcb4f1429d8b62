import { execSync } from "node:child_process"
import { defineConfig } from "@playwright/test"

const PREVIEW_PORT = 8099
const PHONE_VIEWPORT = { width: 390, height: 844 }

const SCREEN_VARIANTS = {
  en: {},
  ur: { language: "ur" },
  dark: { colorScheme: "dark" },
  "small-screen": { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 1180, height: 820 }, deviceScaleFactor: 1 },
  "tablet-portrait": { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
}

// With PREVIEW_URL set, the tests use that running server instead of serving dev/dist.
const PREVIEW_URL = process.env.PREVIEW_URL

export default defineConfig({
  outputDir: "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    timezoneId: "Asia/Karachi",
    actionTimeout: 20_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim(),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npx expo serve dev/dist --port ${PREVIEW_PORT}`,
        cwd: "..",
        port: PREVIEW_PORT,
        env: { EXPO_OFFLINE: "1" },
      },
  projects: [
    { name: "journeys", testDir: "journeys" },
    ...Object.entries(SCREEN_VARIANTS).map(([variant, use]) => ({
      name: `screens-${variant}`,
      testDir: "screens",
      // Only the two languages cover every state.
      grep: ["en", "ur"].includes(variant) ? undefined : /\.(main|extreme)$/,
      use,
    })),
  ],
})
