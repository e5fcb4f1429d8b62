import { TODAY } from "@/test/factories"
import { createFormatters } from "./formatters"
import { createI18n } from "./i18n"

function buildFormatters(language) {
  return createFormatters({
    language,
    currency: "Rs",
    callingCode: "92",
    t: createI18n(language).t,
    today: TODAY,
  })
}

const english = buildFormatters("en")
const urdu = buildFormatters("ur")

it.each([
  [1, "#0001"],
  [15422, "#15422"],
])("formats order number %d as %s", (orderNumber, expectedText) => {
  expect(english.formatOrderNumber(orderNumber)).toBe(expectedText)
})

it.each([
  ["short", "9 Jan"],
  ["full", "9 Jan 2027"],
  ["weekdayShort", "Sat 9 Jan"],
  ["weekdayLong", "Saturday, 9 January"],
])("formats a date in the %s style as %s", (style, expectedText) => {
  expect(english.formatDisplayDate("2027-01-09", style)).toBe(expectedText)
})

it("adds the year to a date outside the current year", () => {
  expect(english.formatDisplayDate("2026-12-28")).toBe("28 Dec 2026")
})

it("keeps Western digits in an Urdu date", () => {
  expect(urdu.formatDisplayDate("2027-01-09", "full")).toBe("9 جنوری 2027")
})

it("isolates a phone number in Urdu", () => {
  expect(urdu.formatPhone("03001234567")).toBe("\u20680300 1234567\u2069")
})

it("starts an Urdu sentence right to left when its first word is a Latin name", () => {
  expect(createI18n("ur").t("contact.call", { name: "Ali" })).toBe(
    "\u200F\u2068Ali\u2069 کو کال کریں",
  )
})

it("translates a built-in term", () => {
  expect(urdu.translateTerm("Chest")).toBe("چھاتی")
})

it.each(["Safari suit", "constructor"])("leaves the typed term %j unchanged", (term) => {
  expect(urdu.translateTerm(term)).toBe(term)
})

it("interpolates a value that looks like i18next syntax as plain text", () => {
  expect(createI18n("en").t("contact.call", { name: "A&B {{name}} $t(common.back) $&" })).toBe(
    "Call A&B {{name}} $t(common.back) $&",
  )
})
