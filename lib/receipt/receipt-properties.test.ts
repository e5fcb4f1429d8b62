import fc from "fast-check"
import { buildOrderItem, buildPayment } from "@/test/factories"
import { createPng } from "@/test/images.fake"
import { createPrintout } from "@/test/receipt-fixtures"

const RUN_OPTIONS = { seed: 20270109, numRuns: 150 }
const COLUMN_COUNTS = { 58: 32, 80: 48 }
// Reset, cut, bold, a raster header, a cash drawer pulse and a status request.
const COMMANDS = ["\x1b@", "\x1dV\x01", "\x1bE\x01", "\x1dv0\x00", "\x1bp\x00", "\x10\x04\x01"]
const KEYBOARD_TEXT = [
  " ",
  "\n",
  "\r",
  "\t",
  "\u00A0",
  "\u200F",
  "’",
  "—",
  "…",
  "½",
  "W".repeat(50),
]

const asciiUnit = fc.oneof(
  fc.string({ unit: "binary-ascii" }),
  fc.constantFrom(...COMMANDS, ...KEYBOARD_TEXT),
)
const unicodeUnit = fc.oneof(asciiUnit, fc.string({ unit: "binary" }), fc.constant("علی"))

function createTextArbitrary(maxLength) {
  return fc
    .oneof(
      { arbitrary: fc.string({ unit: asciiUnit, minLength: 1 }), weight: 3 },
      { arbitrary: fc.string({ unit: unicodeUnit, minLength: 1 }), weight: 1 },
    )
    .map((text) => text.slice(0, maxLength))
}

const inputArbitrary = fc.record({
  kind: fc.constantFrom("receipt", "slip"),
  paperWidthMm: fc.constantFrom(58, 80),
  profile: fc.record({
    language: fc.constantFrom("en", "ur"),
    shopName: createTextArbitrary(60),
    address: createTextArbitrary(200),
    currency: createTextArbitrary(8),
  }),
  customer: fc.record({ name: createTextArbitrary(80) }),
  layout: fc.record({ footer: createTextArbitrary(120) }),
  garment: createTextArbitrary(60),
  notes: createTextArbitrary(2000),
  quantity: fc.integer({ min: 2, max: 99 }),
  priceMinorUnits: fc.integer({ min: 1, max: 9_999_999_900 }),
})

/** Prints an order of one item, with one unit of it paid, for each generated input. */
function assertForEveryPrintout(assertPrintout) {
  const capturedPng = createPng(384, 2)
  const property = fc.asyncProperty(inputArbitrary, async (input) => {
    const { garment, notes, quantity, priceMinorUnits, ...options } = input
    const unitPrice = priceMinorUnits / 100
    const order = { notes, items: [buildOrderItem({ garment, quantity, unitPrice })] }
    const payments = [buildPayment({ amount: unitPrice, method: "bank" })]
    assertPrintout(await createPrintout({ ...options, order, payments, capturedPng }), input)
  })
  return fc.assert(property, RUN_OPTIONS)
}

function formatMinorUnits(minorUnits) {
  const minimumFractionDigits = minorUnits % 100 === 0 ? 0 : 2
  return (minorUnits / 100).toLocaleString("en-US", { minimumFractionDigits })
}

it("prints no line wider than the paper", () =>
  assertForEveryPrintout(({ maxColumnCount }, { paperWidthMm }) => {
    expect(maxColumnCount).toBe(COLUMN_COUNTS[paperWidthMm])
  }))

it("prints every amount whole", () =>
  assertForEveryPrintout(({ texts, captures }, { kind, quantity, priceMinorUnits }) => {
    const bitmapTexts = captures.flat().flatMap((line) => [line.text, line.value])
    const words = [...texts, ...bitmapTexts].flatMap((text) => text.split(/[ \p{Cf}]/u))
    // The total, the payment, the balance and, on a receipt, the unit price.
    const unitCounts = [quantity, -1, quantity - 1, ...(kind === "receipt" ? [1] : [])]
    const expectedAmounts = unitCounts.map((count) => formatMinorUnits(count * priceMinorUnits))

    expect(words).toEqual(expect.arrayContaining(expectedAmounts))
  }))

it("turns no text into a printer command", () =>
  assertForEveryPrintout(({ commands }) => {
    expect(commands).toEqual(["ESC @", "FS .", "ESC t 0", "ESC d 6", "GS V 1"])
  }))
