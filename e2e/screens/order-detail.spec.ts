import { DOUBLE_TAP_INTERVAL_MS } from "../../lib/double-tap"
import { defineScreenshot } from "../define-screenshot"
import { openFeaturedOrder } from "../demo-steps"

/** Defines a screenshot of the featured order after pressing the buttons labelled by `labelKeys`. */
function defineOrderScreenshot(name, labelKeys) {
  defineScreenshot(name, { scenario: "demo" }, async (app) => {
    await openFeaturedOrder(app)
    for (const labelKey of labelKeys) {
      await app.pressButton(app.t(labelKey))
      await app.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS)
    }
  })
}

defineOrderScreenshot("order-detail.main", [])
defineOrderScreenshot("order-detail.menu", ["common.moreActions"])
defineOrderScreenshot("order-detail.delete", ["common.moreActions", "orderDetail.delete.action"])
defineOrderScreenshot("order-detail.collect", [
  "orderDetail.markAs.completed",
  "orderDetail.markCollected",
])
defineOrderScreenshot("order-detail.paid", [
  "orderDetail.markAs.completed",
  "orderDetail.markCollected",
  "orderDetail.takePayment",
  "payments.save",
])
defineOrderScreenshot("payment.main", ["payments.add"])
defineOrderScreenshot("payment.date", ["payments.add", "payments.date"])

defineScreenshot(
  "order-detail.extreme",
  { scenario: "extreme" },
  async ({ openTab, pressButton }) => {
    await openTab("Orders")
    await pressButton(/#0001.*·/)
  },
)

defineScreenshot("order-detail.message", { scenario: "demo" }, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton(/^Message|پیغام/)
})

defineScreenshot("payment.invalid", { scenario: "demo" }, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton(app.t("payments.add"))
  await app.enterText(app.t("payments.amount"), "3,000")
  await app.pressButton(app.t("payments.save"))
})

defineScreenshot("payment.edit", { scenario: "demo" }, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton("− 1,000")
})
