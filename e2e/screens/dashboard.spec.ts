import { defineScreenshot } from "../define-screenshot"

defineScreenshot("dashboard.main", { scenario: "demo" })
defineScreenshot("dashboard.empty", { scenario: "new-shop" })
defineScreenshot("dashboard.extreme", { scenario: "extreme" })

defineScreenshot("dashboard.payments", { scenario: "demo" }, async ({ page }) => {
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 2000)
})
