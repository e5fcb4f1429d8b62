import { BLACK_PIXEL, createPng, createPngUri, WHITE_PIXEL } from "@/test/images.fake"
import { createPrintout } from "@/test/receipt-fixtures"

function countBlackDots(dotRows) {
  return dotRows.join("").replaceAll("0", "").length
}

function printWithLogo(logoUri) {
  return createPrintout({ profile: { logoUri } })
}

describe("commands", () => {
  it("starts by resetting the printer, leaving Chinese mode and selecting a code page", async () => {
    const { elements } = await createPrintout()

    expect(elements.slice(0, 3).map(({ text }) => text)).toEqual(["ESC @", "FS .", "ESC t 0"])
  })

  it("feeds six lines and cuts after the last line of a long footer", async () => {
    const footer =
      "Please bring this receipt when you collect. We are not responsible for clothes left over 30 days. No refund."

    const { elements } = await createPrintout({ layout: { footer } })

    expect(elements.slice(-3).map(({ text }) => text.trim())).toEqual([
      "over 30 days. No refund.",
      "ESC d 6",
      "GS V 1",
    ])
  })

  it("rejects if the order does not exist", async () => {
    await expect(createPrintout({ orderId: "order-9" })).rejects.toThrow("orderId order-9")
  })
})

describe("logo", () => {
  it("prints a transparent background white", async () => {
    const { dotRows } = await printWithLogo(
      createPngUri(64, 64, (x) => (x < 8 ? BLACK_PIXEL : [0, 0, 0, 0])),
    )

    expect(countBlackDots(dotRows)).toBe(512)
  })

  it("is centered", async () => {
    const { dotRows } = await printWithLogo(createPngUri(64, 64, () => BLACK_PIXEL))

    expect(dotRows[0].indexOf("1")).toBe(160)
  })

  it.each([
    [220, 60, 13_200],
    [64, 96, 6144],
    [220, 96, 21_120],
    [256, 256, 20_736],
  ])(
    "of %i by %i pixels has %i dots in bands that match their headers",
    async (width, height, expectedDotCount) => {
      const { dotRows } = await printWithLogo(createPngUri(width, height, () => BLACK_PIXEL))

      expect(countBlackDots(dotRows)).toBe(expectedDotCount)
    },
  )

  it.each([
    [48, [24, 24]],
    [96, [72, 24]],
    [120, [72, 24, 24]],
    [144, [72, 72]],
  ])("of %i rows is sent in the bands %j", async (height, expectedHeights) => {
    const { bandHeights } = await printWithLogo(createPngUri(64, height))

    expect(bandHeights).toEqual(expectedHeights)
  })

  it.each([
    [64, 0.75],
    [128, 0.5],
    [192, 0.25],
  ])("dithers gray %i to a black share of %d", async (gray, expectedShare) => {
    const { dotRows } = await printWithLogo(createPngUri(100, 100, () => [gray, gray, gray, 255]))

    expect(countBlackDots(dotRows) / 10_000).toBeCloseTo(expectedShare, 1)
  })

  it.each([
    ["not a PNG", "data:image/png;base64,bm90IGEgcGljdHVyZQ=="],
    ["cut short", createPngUri(64, 64).slice(0, 71)],
    ["too large to decode", createPngUri(2000, 8)],
  ])("is left out if it is %s", async (_description, logoUri) => {
    const { dotRows, texts } = await printWithLogo(logoUri)

    expect(dotRows).toEqual([])
    expect(texts).toContain("  Noor Tailors")
  })
})

describe("bitmap lines", () => {
  const customer = { name: "علی رضا" }

  it("prints a capture at the position of its line", async () => {
    const { elements } = await createPrintout({ customer })

    expect(elements.slice(7, 10)).toMatchObject([
      { text: "Order #0001      Due 16 Jan 2027" },
      { type: "band" },
      { text: "Order date            2 Jan 2027" },
    ])
  })

  it("captures adjacent lines together", async () => {
    const { captures } = await createPrintout({ customer, profile: { language: "ur" } })

    expect(captures.map((lines) => lines.length)).toEqual([3, 1, 1, 3])
  })

  it("captures at most 16 lines at once", async () => {
    const { captures } = await createPrintout({
      kind: "slip",
      order: { notes: "بین\n".repeat(20) },
    })

    expect(captures.map((lines) => lines.length)).toEqual([16, 4])
  })

  it.each([
    [1152, 111],
    [383, 37],
  ])("resamples a capture of %i by %i pixels to 384 by 37 dots", async (width, height) => {
    const capturedPng = createPng(width, height, () => BLACK_PIXEL)

    const { dotRows } = await createPrintout({ customer, capturedPng })

    expect(dotRows).toEqual(Array(37).fill("1".repeat(384)))
  })

  it("thresholds a gray stroke to solid black", async () => {
    const capturedPng = createPng(384, 10, (x) => (x < 4 ? [128, 128, 128, 255] : WHITE_PIXEL))

    const { dotRows } = await createPrintout({ customer, capturedPng })

    expect(countBlackDots(dotRows)).toBe(40)
  })
})
