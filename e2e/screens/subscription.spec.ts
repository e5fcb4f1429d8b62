import { defineScreenshot } from "../define-screenshot"
import { openFeaturedOrder } from "../demo-steps"
import { DEMO } from "../scenarios"

const AT_LIMIT = { scenario: "free-limit" }

function openPaywall({ t, pressButton }) {
  return pressButton(t("orders.newOrder"))
}

function openSettings({ openTab }) {
  return openTab("Settings")
}

async function purchaseYearlyPlan(app) {
  await openPaywall(app)
  await app.pressButton(/Rs 4,800.*(a year|سبسکرائب)/)
}

defineScreenshot("paywall.main", AT_LIMIT, openPaywall)
defineScreenshot("paywall.loading", { ...AT_LIMIT, billing: "slow" }, openPaywall)
defineScreenshot("paywall.unreachable", { ...AT_LIMIT, billing: "unreachable" }, openPaywall)
defineScreenshot("paywall.expired", { scenario: "expired" }, openPaywall)
defineScreenshot(
  "paywall.unconfirmed",
  { scenario: "expired", billing: "unreachable" },
  openPaywall,
)
defineScreenshot("paywall.purchasing", { ...AT_LIMIT, billing: "slow" }, purchaseYearlyPlan)
defineScreenshot("paywall.cancelled", { ...AT_LIMIT, billing: "cancel" }, purchaseYearlyPlan)
defineScreenshot("paywall.refused", { ...AT_LIMIT, billing: "refuse" }, purchaseYearlyPlan)
defineScreenshot("paywall.pending", { ...AT_LIMIT, billing: "pending" }, purchaseYearlyPlan)

defineScreenshot("paywall.slow", { ...AT_LIMIT, billing: "slow" }, async (app) => {
  await purchaseYearlyPlan(app)
  const store = app.t("subscription.storeName.google_play")
  await app.page.getByText(app.t("subscription.slow", { store })).waitFor()
})

defineScreenshot("paywall.nothing-to-restore", AT_LIMIT, async (app) => {
  await openPaywall(app)
  await app.pressButton(app.t("subscription.restore.action"))
})

defineScreenshot(
  "paywall.upgrade",
  { scenario: "free" },
  async ({ t, pressButton, pressByRole }) => {
    await pressButton(t("subscription.upgrade"))
    await pressByRole("radio", t("subscription.planName.monthly"))
  },
)

defineScreenshot("paywall.print", { scenario: "expired" }, async (app) => {
  await openFeaturedOrder(app)
  await app.pressButton(app.t("printer.print.receipt"))
})

defineScreenshot("paywall.template", { scenario: "free" }, async (app) => {
  await openSettings(app)
  await app.pressButton(app.t("templates.title"))
  await app.pressButton(app.t("templates.newTemplate"))
})

defineScreenshot("paywall.success", AT_LIMIT, async (app) => {
  await purchaseYearlyPlan(app)
  await app.page.getByRole("dialog").waitFor()
})

for (const name of ["terms", "privacy"]) {
  defineScreenshot(`${name}.main`, AT_LIMIT, async (app) => {
    await openPaywall(app)
    await app.pressByRole("link", app.t(`legal.${name}.link`))
  })
}

defineScreenshot("plan-card.main", { scenario: "free" }, openSettings)
defineScreenshot("plan-card.active", DEMO, openSettings)
defineScreenshot("plan-card.grace", { scenario: "grace", billing: "unreachable" }, openSettings)
defineScreenshot("plan-card.expired", { scenario: "expired" }, openSettings)

defineScreenshot("free-orders-banner.remaining", { scenario: "free" })
defineScreenshot("free-orders-banner.expired", { scenario: "expired" })
