import { layOutRow } from "./row-layout"

function listCells(row) {
  return layOutRow(row, 32, false).map((line) => [line.text, line.value])
}

describe("wrapping", () => {
  it("breaks at a space", () => {
    expect(listCells({ text: "Embroidered sherwani with golden buttons" })).toEqual([
      ["Embroidered sherwani with golden", ""],
      ["buttons", ""],
    ])
  })

  it("splits a word that is longer than a line", () => {
    expect(listCells({ text: "instagram.com/noor.tailors.lahore.pk" })).toEqual([
      ["instagram.com/noor.tailors.lahor", ""],
      ["e.pk", ""],
    ])
  })

  it("halves the line for large type", () => {
    expect(listCells({ text: "New Madina Tailors", emphasis: "large" })).toEqual([
      ["New Madina", ""],
      ["Tailors", ""],
    ])
  })

  it("keeps a value beside its text if one space fits between them", () => {
    expect(listCells({ text: "Bank transfer, 9 Jan", value: "-99,999,999" })).toEqual([
      ["Bank transfer, 9 Jan", "-99,999,999"],
    ])
  })

  it("moves a value that does not fit to the next line, whole", () => {
    expect(listCells({ text: "Bank transfer, 19 Jan", value: "-99,999,999" })).toEqual([
      ["Bank transfer, 19 Jan", ""],
      ["", "-99,999,999"],
    ])
  })
})

describe("characters", () => {
  it.each([
    ["Men’s “slim” fit", 'Men\'s "slim" fit'],
    ["9–5 — daily…", "9-5 - daily..."],
    ["Rs\u00A01,500\u202Fonly", "Rs 1,500 only"],
    ["40½″ × ⅝", '40 1/2" x 5/8'],
    ["• Lace", "* Lace"],
    ["\u2068#0001\u2069", "#0001"],
    ["Ali\x1b@\x1dV\x00\x7f\x9bRaza", "Ali @ V Raza"],
  ])("prints %j as the text %j", (text, expectedText) => {
    expect(layOutRow({ text }, 32, false)).toMatchObject([{ kind: "ascii", text: expectedText }])
  })

  it.each(["علی رضا", "خوش\u200Cحال", "Café", "£ 20", "Thanks 🙏"])(
    "prints %j unchanged as a bitmap",
    (text) => {
      expect(layOutRow({ text }, 32, false)).toMatchObject([{ kind: "bitmap", text }])
    },
  )
})
