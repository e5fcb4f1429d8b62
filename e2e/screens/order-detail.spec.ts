import { DOUBLE_TAP_INTERVAL_MS } from "../../lib/double-tap"
import { defineScreenshot } from "../define-screenshot"
import { openFeaturedOrder } from "../demo-steps"
import { DEMO } from "../scenarios"

/** Defines a screenshot of the featured order after pressing the buttons labelled by `labelKeys`. */
function defineOrderScreenshot(name, labelKeys) {
  defineScreenshot(name, DEMO, async (app) => {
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

defineScreenshot("order-detail.message", DEMO, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton(/^Message|پیغام/)
})

defineScreenshot("payment.invalid", DEMO, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton(app.t("payments.add"))
  await app.enterText(app.t("payments.amount"), "3,000")
  await app.pressButton(app.t("payments.save"))
})

defineScreenshot("payment.delete", DEMO, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton("− 1,000")
  await app.pressButton(app.t("payments.delete.action"))
})

defineScreenshot("order-detail.deleted", DEMO, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton("0300 1234567")
  await app.pressButton("#0161")
  await app.pressButton(app.t("common.moreActions"))
  await app.pressButton(app.t("orderDetail.delete.action"))
  await app.pressButton(app.t("orderDetail.delete.action"))
  await app.page.getByRole("button", { name: app.t("common.back"), exact: true }).click()
})

defineScreenshot("payment.edit", DEMO, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton("− 1,000")
})
