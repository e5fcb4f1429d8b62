import { addCustomer, openFeaturedCustomer } from "../customer-steps"
import { defineScreenshot } from "../define-screenshot"
import { DEMO } from "../scenarios"

const NEW_SHOP = { scenario: "new-shop" }
const EXTREME = { scenario: "extreme" }

async function requestDeletion({ t, pressButton }) {
  await pressButton(t("common.moreActions"))
  await pressButton(t("customers.delete.action"))
}

defineScreenshot("customers.main", DEMO, ({ openTab }) => openTab("Customers"))

defineScreenshot("customers.empty", NEW_SHOP, ({ openTab }) => openTab("Customers"))

defineScreenshot("customers.extreme", EXTREME, ({ openTab }) => openTab("Customers"))

defineScreenshot("customers.no-results", DEMO, async ({ t, openTab, enterText }) => {
  await openTab("Customers")
  await enterText(t("customers.searchPlaceholder"), "Zubair")
})

defineScreenshot("customer-form.duplicate-phone", DEMO, async (app) => {
  await app.openTab("Customers")
  await app.pressButton(app.t("customers.add"))
  await app.enterText(app.t("customerForm.phone"), "+92 300 1234567")
})

defineScreenshot("customer-form.invalid", NEW_SHOP, async ({ t, openTab, pressButton }) => {
  await openTab("Customers")
  await pressButton(t("customers.add"))
  await pressButton(t("customerForm.save"))
})

defineScreenshot("customer-detail.main", DEMO, openFeaturedCustomer)

defineScreenshot("customer-detail.orders", DEMO, async (app) => {
  await openFeaturedCustomer(app)
  await app.page.getByRole("heading", { name: app.t("measurements.title") }).hover()
  await app.page.mouse.wheel(0, 2000)
})

defineScreenshot("customer-detail.new", NEW_SHOP, addCustomer)

defineScreenshot("customer-detail.extreme", EXTREME, async ({ openTab, pressButton }) => {
  await openTab("Customers")
  await pressButton(/\d,\d{3},\d{3}/)
})

defineScreenshot("customer-detail.reminder", DEMO, async (app) => {
  await openFeaturedCustomer(app)
  await app.pressButton(app.t("customers.sendReminder"))
})

defineScreenshot("customer-detail.delete", NEW_SHOP, async (app) => {
  await addCustomer(app)
  await requestDeletion(app)
})

defineScreenshot("customer-detail.delete-blocked", DEMO, async (app) => {
  await openFeaturedCustomer(app)
  await requestDeletion(app)
})
