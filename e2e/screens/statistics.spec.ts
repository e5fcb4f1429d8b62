import { defineScreenshot } from "../define-screenshot"
import { DEMO } from "../scenarios"

const openStatistics = ({ openTab }) => openTab("Statistics")
const openBalances = ({ t, pressButton }) => pressButton(t("dashboard.outstanding"))

async function scrollToHeading({ page }, name) {
  await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView())
}

defineScreenshot("statistics.main", DEMO, openStatistics)
defineScreenshot("statistics.empty", { scenario: "new-shop" }, openStatistics)

for (const period of ["7_days", "6_months", "year"]) {
  defineScreenshot(`statistics-${period.replace("_", "-")}.main`, DEMO, async (app) => {
    await openStatistics(app)
    await app.pressByRole("radio", app.t(`statistics.period.${period}`))
  })
}

for (const [state, scenario] of [
  ["main", "demo"],
  ["extreme", "extreme"],
]) {
  defineScreenshot(`statistics-booked.${state}`, { scenario }, async (app) => {
    await openStatistics(app)
    await scrollToHeading(app, app.t("statistics.payments.byMethod"))
  })

  defineScreenshot(`statistics-today.${state}`, { scenario }, async (app) => {
    await openStatistics(app)
    await scrollToHeading(app, app.t("statistics.asOfToday"))
  })

  defineScreenshot(`balances.${state}`, { scenario }, openBalances)
}

defineScreenshot("statistics.inactive-period", DEMO, async (app) => {
  await app.page.clock.setSystemTime(new Date("2027-06-01T11:00:00+05:00"))
  await app.page.reload()
  await openStatistics(app)
})

defineScreenshot("statistics-orders.main", DEMO, async (app) => {
  await openStatistics(app)
  await app.pressButton(app.t("statistics.booked"))
})

defineScreenshot("statistics-orders.empty", { scenario: "free" }, async (app) => {
  await openStatistics(app)
  await app.pressButton(/· \D{0,3}0\D+$/)
})

defineScreenshot("balances.empty", { scenario: "new-shop" }, openBalances)

defineScreenshot("balances.oldest-first", DEMO, async (app) => {
  await openBalances(app)
  await app.pressByRole("radio", app.t("balances.sort.oldest"))
})
