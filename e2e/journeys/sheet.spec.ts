import { expect } from "@playwright/test"
import { openFeaturedOrder } from "../demo-steps"
import { test } from "../fixtures"
import { DEMO } from "../scenarios"

// Jest replaces the sheet library, so its own dismissal is tested here.

test.beforeEach(async ({ app, page }) => {
  await app.openApp(DEMO)
  await openFeaturedOrder(app)
  await app.pressButton("Add payment")
  await app.pressButton("Full balance")
  // The backdrop ignores taps until the opening animation ends.
  await expect(async () => {
    await page.mouse.click(195, 100)
    await expect(page.getByRole("alertdialog")).toBeVisible({ timeout: 2000 })
  }).toPass()
})

test("a sheet dismissed by its backdrop returns with its text after Keep editing", async ({
  app,
  page,
}) => {
  await app.pressButton("Keep editing")

  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("2800")
})

test("a sheet dismissed by its backdrop reopens blank after Discard", async ({ app, page }) => {
  await app.pressButton("Discard")
  await app.pressButton("Add payment")

  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("")
})
