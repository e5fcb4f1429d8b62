import { act } from "@testing-library/react-native"
import { buildActiveEntitlement, buildDocument, buildOrder } from "./factories"
import { advanceTime, openTab, pressButton, renderApp } from "./render-app"

/** Renders a subscribed shop that has one order and a paired printer. */
function renderPairedShop({ printerMode, ...documentOverrides } = {}) {
  const document = buildDocument({
    orders: [buildOrder()],
    entitlement: buildActiveEntitlement(),
    printer: { deviceId: "printer-1", name: "MTP-II", paperWidthMm: 58 },
    ...documentOverrides,
  })
  return renderApp({ document, printerMode })
}

export async function renderPrinterSetup(options) {
  const app = await renderPairedShop(options)
  await openTab("Settings")
  await pressButton("Printer")
  return app
}

export async function renderPrintableOrder(options) {
  const app = await renderPairedShop(options)
  await openTab("Orders")
  await pressButton(/#0001 ·/)
  return app
}

/** Changes the fake printer's `mode` while the user is in the system settings. */
export async function returnFromSettings({ printer, system }, mode) {
  await act(async () => {
    printer.setMode(mode)
    system.emitForeground()
  })
  await advanceTime()
}
