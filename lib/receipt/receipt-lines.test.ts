import { buildMeasurementSet, buildPayment } from "@/test/factories"
import { LOGO_URI } from "@/test/images.fake"
import { createPrintout } from "@/test/receipt-fixtures"

function removeDirectionMarks(text) {
  return text.replace(/\p{Cf}/gu, "")
}

describe("receipt", () => {
  it("has the shop, order, items, bill and footer in 32 columns at 58 mm", async () => {
    const { texts } = await createPrintout({ layout: { footer: "Thank you" } })

    expect(texts).toEqual([
      "  Noor Tailors",
      "  Shop 12, Main Bazaar, Lahore",
      "          0321 7654321",
      "--------------------------------",
      "Order #0001      Due 16 Jan 2027",
      "Ali Raza            0300 1234567",
      "Order date            2 Jan 2027",
      "--------------------------------",
      "Shalwar kameez",
      "  2 x 1,500                3,000",
      "Waistcoat",
      "  1 x 800                    800",
      "--------------------------------",
      "Total                   Rs 3,800",
      "Cash, 9 Jan               -1,000",
      "BALANCE                 Rs 2,800",
      "",
      "           Thank you",
    ])
  })

  it("uses 48 columns at 80 mm", async () => {
    const { texts } = await createPrintout({ paperWidthMm: 80 })

    expect(texts).toContain("Total                                   Rs 3,800")
  })

  it("shows Paid when the balance is 0", async () => {
    const { texts } = await createPrintout({ payments: [buildPayment({ amount: 3800 })] })

    expect(texts.at(-1)).toBe("BALANCE                     Paid")
  })

  it.each([
    ["showAddress", "Main Bazaar"],
    ["showPhone", "0321 7654321"],
    ["showItems", "Waistcoat"],
    ["showPayments", "Cash"],
  ])("with %s off omits %j", async (toggle, hiddenText) => {
    const { texts } = await createPrintout({ layout: { [toggle]: false } })

    expect(texts.join("\n")).not.toContain(hiddenText)
  })

  it("with showLogo off has no image", async () => {
    const { dotRows } = await createPrintout({
      profile: { logoUri: LOGO_URI },
      layout: { showLogo: false },
    })

    expect(dotRows).toEqual([])
  })

  it("keeps the total and balance, under one divider, without items and payments", async () => {
    const { texts } = await createPrintout({ layout: { showItems: false, showPayments: false } })

    expect(texts.slice(-4)).toEqual([
      "Order date            2 Jan 2027",
      "--------------------------------",
      "Total                   Rs 3,800",
      "BALANCE                 Rs 2,800",
    ])
  })

  it("uses the standard size for a shop name that is too long for one large line", async () => {
    const { lines } = await createPrintout({ profile: { shopName: "New Madina Tailors" } })

    expect(lines[0]).toMatchObject({ text: "       New Madina Tailors", widthScale: 1 })
  })

  it("dates the order by the local day", async () => {
    const { texts } = await createPrintout({ order: { createdAt: "2027-01-02T20:00:00.000Z" } })

    expect(texts).toContain("Order date            3 Jan 2027")
  })
})

describe("slip", () => {
  it("has the customer, garments, measurements, notes and bill", async () => {
    const measurementSnapshot = buildMeasurementSet({
      values: [
        { fieldId: "chest", label: "Chest", unit: "in", value: 40.5 },
        { fieldId: "cuff", label: "Cuff", unit: "cm", value: 24.5 },
      ],
      notes: "Round cuff",
    })

    const { texts } = await createPrintout({
      kind: "slip",
      order: { measurementSnapshot, notes: "Blue thread\n\n\nFor Eid" },
    })

    expect(texts.slice(6)).toEqual([
      "Ali Raza            0300 1234567",
      "--------------------------------",
      "Shalwar kameez               x 2",
      "Waistcoat                    x 1",
      "--------------------------------",
      "Measurements               Shirt",
      "Chest                  40 1/2 in",
      "Cuff                     24.5 cm",
      "Round cuff",
      "--------------------------------",
      "Notes",
      "Blue thread",
      "",
      "For Eid",
      "--------------------------------",
      "Total                   Rs 3,800",
      "Cash, 9 Jan               -1,000",
      "BALANCE                 Rs 2,800",
    ])
  })

  it("has the order number and due date in large type", async () => {
    const { lines } = await createPrintout({ kind: "slip" })

    expect(lines.slice(4, 6)).toMatchObject([
      { text: "     #0001", widthScale: 2 },
      { text: "Due 16 Jan 2027", widthScale: 2 },
    ])
  })

  it.each([
    ["showItems", "Waistcoat"],
    ["showPayments", "Rs"],
    ["showMeasurementsOnSlip", "Chest"],
  ])("with %s off omits %j", async (toggle, hiddenText) => {
    const { texts } = await createPrintout({ kind: "slip", layout: { [toggle]: false } })

    expect(texts.join("\n")).not.toContain(hiddenText)
  })
})

describe("test page", () => {
  it.each([
    [58, "12345678901234567890123456789012"],
    [80, "123456789012345678901234567890123456789012345678"],
  ])("has a column ruler at %i mm", async (paperWidthMm, expectedRuler) => {
    const { texts } = await createPrintout({ kind: "test_page", paperWidthMm })

    expect(texts).toContain(expectedRuler)
  })

  it("has a line of Urdu in an English shop", async () => {
    const { captures } = await createPrintout({ kind: "test_page" })

    expect(captures).toMatchObject([[{ text: "اردو ٹھیک چھپ رہی ہے" }]])
  })

  it("has the logo even with showLogo off", async () => {
    const { bandHeights } = await createPrintout({
      kind: "test_page",
      profile: { logoUri: LOGO_URI },
      layout: { showLogo: false },
    })

    expect(bandHeights[0]).toBe(64)
  })
})

describe("Urdu", () => {
  const profile = { language: "ur" }

  it("mirrors a text line", async () => {
    const { texts } = await createPrintout({ profile })

    expect(texts).toContain("3,000                2 x 1,500")
  })

  it("starts a bitmap line at the right and keeps Western digits", async () => {
    const { captures } = await createPrintout({ profile })

    const { text, value, align } = captures.flat().at(-1)
    expect([text, removeDirectionMarks(value), align]).toEqual(["بقایا", "Rs 2,800", "right"])
  })

  it("translates a built-in garment", async () => {
    const { captures } = await createPrintout({ profile })

    expect(captures.flat().map((line) => line.text)).toContain("واسکٹ")
  })

  it("makes only the line with an Urdu name a bitmap on an English receipt", async () => {
    const { captures } = await createPrintout({ customer: { name: "علی رضا" } })

    expect(captures).toMatchObject([[{ text: "علی رضا", value: "0300 1234567", align: "left" }]])
  })
})
