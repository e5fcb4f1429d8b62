import { test as baseTest, expect } from "@playwright/test"
import { createI18n } from "../lib/i18n"

const NOW = new Date("2027-01-09T11:00:00+05:00")

/** Drives the preview by role and accessible name, in `language`. */
function createAppDriver(page, language) {
  const { t } = createI18n(language)
  const pressByRole = (role, name) => page.getByRole(role, { name }).first().click()

  return {
    page,
    language,
    t,
    pressByRole,
    pressButton: (name) => pressByRole("button", name),
    openTab: (tabName) => pressByRole("tab", t(`tabs.${tabName}`)),
    enterText: (name, text) =>
      page
        .getByRole("textbox", { name })
        .or(page.getByRole("searchbox", { name }))
        .first()
        .fill(text),
    /** `parameters` are the preview's query parameters, such as `scenario`. */
    async openApp(parameters) {
      await page.goto(`/?${new URLSearchParams({ language, ...parameters })}`)
      await page.getByRole("button").first().waitFor({ timeout: 60_000 })
    },
  }
}

/** Adds the `app` fixture, which fails its test if the page logs an error. */
export const test = baseTest.extend({
  language: ["en", { option: true }],

  app: async ({ page, language }, runTest) => {
    const errorMessages = []
    page.on("pageerror", (error) => errorMessages.push(error.message))
    page.on("console", (message) => {
      if (message.type() === "error") errorMessages.push(message.text())
    })
    // Keeps the dev server from reloading the page when a file changes during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {})
    await page.clock.setSystemTime(NOW)

    await runTest({
      ...createAppDriver(page, language),
      clearErrors: () => errorMessages.splice(0),
    })

    expect(errorMessages).toEqual([])
  },
})
