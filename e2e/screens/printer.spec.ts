import { defineScreenshot } from "../define-screenshot"
import { openFeaturedOrder } from "../demo-steps"
import { DEMO } from "../scenarios"

async function openPrinterSetup({ t, openTab, pressButton }) {
  await openTab("Settings")
  await pressButton(t("printer.title"))
}

async function searchForPrinters(app) {
  await openPrinterSetup(app)
  await app.pressButton(app.t("printer.scan.start"))
}

async function requestReceiptPrint(app) {
  await openFeaturedOrder(app)
  await app.pressButton(app.t("printer.print.receipt"))
}

async function printWithoutPrinter(app) {
  await openPrinterSetup(app)
  await app.pressButton(app.t("printer.forget.action"))
  await app.pressButton(app.t("printer.forget.confirm"))
  await app.pressButton(app.t("common.back"))
  await requestReceiptPrint(app)
}

defineScreenshot("printer.main", DEMO, openPrinterSetup)
defineScreenshot("printer.first-use", { scenario: "free" }, openPrinterSetup)
defineScreenshot("printer.off", { scenario: "demo", printer: "off" }, openPrinterSetup)
defineScreenshot("printer.denied", { scenario: "free", printer: "denied" }, openPrinterSetup)
defineScreenshot(
  "printer.unreachable",
  { scenario: "demo", printer: "unreachable" },
  openPrinterSetup,
)
defineScreenshot("printer.scanning", { scenario: "free", printer: "slow" }, searchForPrinters)
defineScreenshot("printer.results", { scenario: "free" }, searchForPrinters)
defineScreenshot(
  "printer.none-found",
  { scenario: "free", printer: "unreachable" },
  searchForPrinters,
)

defineScreenshot("printer.connecting", { scenario: "free", printer: "slow" }, async (app) => {
  await searchForPrinters(app)
  await app.pressButton("XP-P810")
})

defineScreenshot("printer.unsupported", { scenario: "free" }, async (app) => {
  await searchForPrinters(app)
  await app.pressButton("Redmi Buds 6")
})

defineScreenshot("printer.locked", { scenario: "free" }, async (app) => {
  await searchForPrinters(app)
  await app.pressButton("MTP-II")
})

defineScreenshot("printer.forget", DEMO, async (app) => {
  await openPrinterSetup(app)
  await app.pressButton(app.t("printer.forget.action"))
})

defineScreenshot("printer.job-waiting", DEMO, async (app) => {
  await printWithoutPrinter(app)
  await app.pressButton(app.t("printer.scan.start"))
  await app.pressButton("MTP-II")
})

defineScreenshot("print-job.main", { scenario: "demo", printer: "slow" }, async (app) => {
  await requestReceiptPrint(app)
  await app.page.getByText(app.t("printer.queue.printing")).waitFor()
})

defineScreenshot("print-job.sent", DEMO, async (app) => {
  await requestReceiptPrint(app)
  await app.page.getByText(app.t("printer.queue.sent")).waitFor()
})

defineScreenshot("failed-job.main", { scenario: "demo", printer: "unreachable" }, async (app) => {
  await requestReceiptPrint(app)
  await app.page.getByText(app.t("printer.failureTitles.unreachable")).waitFor()
})

defineScreenshot("failed-job.off", { scenario: "demo", printer: "off" }, async (app) => {
  await app.pressButton(/#\d{4}.*·/)
  await app.pressButton(app.t("printer.print.receipt"))
  await app.pressButton(app.t("printer.print.slip"))
  await app.pressButton(app.t("common.back"))
  await app.page.getByText(app.t("printer.failureTitles.off")).waitFor()
})

defineScreenshot("failed-job.no-printer", DEMO, async (app) => {
  await printWithoutPrinter(app)
  await app.page.getByText(app.t("printer.firstUse.title")).waitFor()
  await app.pressButton(app.t("common.back"))
})
