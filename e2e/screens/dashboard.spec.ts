import { defineScreenshot } from "../define-screenshot"
import { DEMO } from "../scenarios"

defineScreenshot("dashboard.main", DEMO)
defineScreenshot("dashboard.empty", { scenario: "new-shop" })
defineScreenshot("dashboard.extreme", { scenario: "extreme" })

defineScreenshot("dashboard.payments", DEMO, async ({ page }) => {
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 2000)
})

defineScreenshot("crash.main", DEMO, async ({ page, t, clearErrors }) => {
  // A load does not validate records, so orders without items throw during rendering.
  await page.evaluate(() => {
    for (const [key, json] of Object.entries(localStorage)) {
      localStorage.setItem(key, json.replaceAll('"items":', '"renamedItems":'))
    }
  })
  await page.reload()
  await page.getByText(t("shell.crash.title")).waitFor()
  clearErrors()
})
