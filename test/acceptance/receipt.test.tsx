import { decodeEscPos } from "../escpos-decoder"
import { LOGO_URI } from "../images.fake"
import { buildPrintingShop } from "../receipt-fixtures"
import { openTab, pressButton, renderApp } from "../render-app"

/** Prints from the order's detail screen and decodes the bytes that the printer received. */
async function printOrder(buttonName, shopOptions) {
  const { services } = await renderApp({ document: buildPrintingShop(shopOptions) })
  await openTab("Orders")
  await pressButton(/#0001.*·/)
  await pressButton(buttonName)
  return decodeEscPos(services.printer.getReceivedJobs()[0])
}

describe("acceptance check 7", () => {
  it("prints the logo, shop name, items, payments and balance within 32 columns", async () => {
    const printout = await printOrder("Print receipt", { profile: { logoUri: LOGO_URI } })

    const logoRow = "0".repeat(160) + "1".repeat(32) + "0".repeat(32)
    expect(printout.dotRows).toEqual(Array(64).fill(logoRow))
    expect(printout.texts).toEqual(
      expect.arrayContaining([
        "  Noor Tailors",
        "Shalwar kameez",
        "  2 x 1,500                3,000",
        "Waistcoat",
        "  1 x 800                    800",
        "Cash, 9 Jan               -1,000",
        "BALANCE                 Rs 2,800",
      ]),
    )
    expect(printout.maxColumnCount).toBe(32)
  })

  it("prints an Urdu name as the image that the phone captured", async () => {
    const { dotRows } = await printOrder("Print receipt", { customer: { name: "علی رضا" } })

    expect(dotRows).toEqual(Array(40).fill("1".repeat(192) + "0".repeat(192)))
  })

  it("prints a slip with the order's measurements", async () => {
    const { texts } = await printOrder("Print slip")

    expect(texts).toContain("Chest                      40 in")
  })
})
