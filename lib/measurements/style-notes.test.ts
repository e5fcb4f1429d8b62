import { URDU_TERMS } from "@/locales/ur/terms"
import { STYLE_GROUPS, toggleStyle } from "./style-notes"

describe("toggleStyle", () => {
  it.each([
    ["", "Round cuff"],
    ["Loose fit", "Loose fit, Round cuff"],
    ["Loose fit, ", "Loose fit, Round cuff"],
    ["No round cuff", "No round cuff, Round cuff"],
  ])("appends the style to %j", (notes, expected) => {
    expect(toggleStyle(notes, "Round cuff", ", ")).toBe(expected)
  })

  it.each([
    ["Round cuff", ""],
    ["round cuff, Loose fit", "Loose fit"],
    ["Loose fit\nHalf ban، Round cuff، Lace", "Loose fit\nHalf ban، Lace"],
  ])("removes the style from %j", (notes, expected) => {
    expect(toggleStyle(notes, "Round cuff", ", ")).toBe(expected)
  })
})

it("has an Urdu term for every style", () => {
  const styles = STYLE_GROUPS.flatMap((group) => group.styles)

  expect(styles.filter((style) => !URDU_TERMS.has(style))).toEqual([])
})
