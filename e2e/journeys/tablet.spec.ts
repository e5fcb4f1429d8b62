import { expect } from "@playwright/test"
import { openFeaturedOrder } from "../demo-steps"
import { test } from "../fixtures"
import { DEMO } from "../scenarios"

test.use({ viewport: { width: 1180, height: 820 } })

test("rotating a tablet keeps the amount typed in the detail pane", async ({ app, page }) => {
  await app.openApp(DEMO)
  await openFeaturedOrder(app)
  await app.pressButton("Add payment")
  await app.enterText("Amount", "700")

  await page.setViewportSize({ width: 820, height: 1180 })
  await expect(page.getByPlaceholder("Name, phone or order number")).toBeHidden()

  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("700")
})
