import { defineScreenshot } from "../define-screenshot"
import { startOrderForRecentCustomer } from "../demo-steps"
import { DEMO } from "../scenarios"

async function fillOrder(app) {
  await startOrderForRecentCustomer(app)
  await app.pressButton(/Add Shalwar kameez|شامل کریں: .شلوار قمیض/)
  await app.pressButton(/One more|بڑھائیں/)
  await app.pressButton(/Add Waistcoat|شامل کریں: .واسکٹ/)
  await app.enterText(app.t("orderEditor.advance"), "1,000")
}

defineScreenshot("order-editor.main", DEMO, fillOrder)

defineScreenshot("customer-picker.main", DEMO, ({ t, pressButton }) =>
  pressButton(t("orders.newOrder")),
)

defineScreenshot("customer-picker.no-results", DEMO, async ({ t, pressButton, enterText }) => {
  await pressButton(t("orders.newOrder"))
  await enterText(t("customers.searchPlaceholder"), "Zubair")
})

defineScreenshot("order-editor.first-customer", { scenario: "new-shop" }, ({ t, pressButton }) =>
  pressButton(t("orders.newOrder")),
)

defineScreenshot(
  "order-editor.invalid",
  { scenario: "new-shop" },
  async ({ page, t, pressButton }) => {
    await pressButton(t("orders.newOrder"))
    await page
      .getByRole("dialog")
      .getByRole("button", { name: t("common.close") })
      .click()
    await pressButton(t("orderEditor.save"))
  },
)

defineScreenshot("order-editor.garments", DEMO, async (app) => {
  await startOrderForRecentCustomer(app)
  await app.pressButton(app.t("orderEditor.otherGarment"))
})

defineScreenshot("order-editor.method", DEMO, async (app) => {
  await startOrderForRecentCustomer(app)
  await app.pressButton(app.t("orderEditor.method"))
})

defineScreenshot("order-editor.past-due", DEMO, async (app) => {
  await fillOrder(app)
  await app.pressButton(app.t("orderEditor.calendar"))
  await app.enterText("Date", "2027-01-05")
  await app.pressButton(app.t("common.done"))
  await app.pressButton(app.t("orderEditor.save"))
})

defineScreenshot("order-editor.unsaved", DEMO, async (app) => {
  await fillOrder(app)
  await app.pressButton(app.t("common.close"))
})

defineScreenshot(
  "order-editor.extreme",
  { scenario: "extreme" },
  async ({ t, openTab, pressButton }) => {
    await openTab("Orders")
    await pressButton(/#0001.*·/)
    await pressButton(t("orderEditor.editTitle"))
  },
)
