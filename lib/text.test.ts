import { getInitials, normalizeMultilineText, normalizeSingleLineText } from "./text"

it("removes pasted direction marks and repeated whitespace from a line", () => {
  expect(normalizeSingleLineText("\u200F Ali \u00A0\nRaza\u202C ")).toBe("Ali Raza")
})

it("keeps the line breaks of multiline text", () => {
  expect(normalizeMultilineText("Ban collar\r\nRound cuff\n")).toBe("Ban collar\nRound cuff")
})

it.each([
  ["ali raza khan", "AR"],
  ["Sara", "S"],
  ["علی رضا", "ع"],
  ["🧵 (Noor) Tailors", "NT"],
])("returns for %j the initials %s", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials)
})
