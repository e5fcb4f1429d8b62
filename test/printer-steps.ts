import { act } from "@testing-library/react-native"
import { buildPairedShop } from "./printer-fixtures"
import { advanceTime, openTab, pressButton, renderApp } from "./render-app"

function renderPairedShop({ printerMode, ...documentOverrides } = {}) {
  const document = buildPairedShop(documentOverrides)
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
