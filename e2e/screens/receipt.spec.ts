import { defineScreenshot } from "../define-screenshot"
import { openFeaturedOrder } from "../demo-steps"
import { DEMO } from "../scenarios"

async function openReceiptFromMenu({ page, t, pressButton }) {
  await pressButton(t("common.moreActions"))
  await pressButton(t("orderDetail.viewReceipt"))
  await page.getByRole("dialog").waitFor({ state: "detached" })
}

async function openFeaturedReceipt(app) {
  await openFeaturedOrder(app)
  await openReceiptFromMenu(app)
}

async function openLayout({ t, openTab, pressButton }) {
  await openTab("Settings")
  await pressButton(t("settings.receiptLayout"))
}

function selectSlip({ t, pressByRole }) {
  return pressByRole("radio", t("receipt.kind.slip"))
}

defineScreenshot("receipt.main", DEMO, openFeaturedReceipt)
defineScreenshot("receipt.locked", { scenario: "expired" }, openFeaturedReceipt)

defineScreenshot("receipt.slip", DEMO, async (app) => {
  await openFeaturedReceipt(app)
  await selectSlip(app)
})

defineScreenshot("receipt.extreme", { scenario: "extreme" }, async (app) => {
  await app.openTab("Orders")
  await app.pressButton(/#0001.*·/)
  await openReceiptFromMenu(app)
})

defineScreenshot("receipt-layout.main", DEMO, openLayout)
defineScreenshot("receipt-layout.new-shop", { scenario: "new-shop" }, openLayout)

defineScreenshot("receipt-layout.slip", DEMO, async (app) => {
  await openLayout(app)
  await app.pressByRole("switch", app.t("receipt.layout.toggle.showLogo"))
  await selectSlip(app)
})

defineScreenshot("receipt-layout.invalid", DEMO, async (app) => {
  await openLayout(app)
  const longFooter = `${app.t("receipt.layout.footerPlaceholder")} `.repeat(6)
  await app.enterText(app.t("receipt.layout.footer"), longFooter)
  await app.page.getByRole("alert").scrollIntoViewIfNeeded()
})
