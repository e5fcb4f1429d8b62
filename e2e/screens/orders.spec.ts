import { defineScreenshot } from "../define-screenshot"
import { DEMO } from "../scenarios"

const openOrders = ({ openTab }) => openTab("Orders")

defineScreenshot("orders.main", DEMO, openOrders)
defineScreenshot("orders.empty", { scenario: "new-shop" }, openOrders)
defineScreenshot("orders.extreme", { scenario: "extreme" }, openOrders)

defineScreenshot("orders.completed", DEMO, ({ t, pressButton }) =>
  pressButton(t("orders.status.completed")),
)

defineScreenshot("orders.no-results", DEMO, async ({ t, openTab, enterText }) => {
  await openTab("Orders")
  await enterText(t("orders.searchPlaceholder"), "Zubair")
})

defineScreenshot("orders.undo", DEMO, async ({ t, openTab, pressButton }) => {
  await openTab("Orders")
  await pressButton(new RegExp(`^${t("orders.setStatus.completed")}`))
})

defineScreenshot("orders.save-failed", DEMO, async ({ page, t, openTab, pressButton }) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Injected write failure")
    }
  })
  await openTab("Orders")
  await pressButton(new RegExp(`^${t("orders.setStatus.completed")}`))
})
