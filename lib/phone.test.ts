import {
  groupPhoneDigits,
  isCallingCode,
  parsePhone,
  toInternationalDigits,
  toNationalDigits,
} from "./phone"

describe("parsePhone", () => {
  it.each([
    ["0300-1234567", "03001234567"],
    ["0300 123 4567", "03001234567"],
    ["0300–1234567", "03001234567"],
    ["۰۳۰۰۱۲۳۴۵۶۷", "03001234567"],
    ["+92 300 1234567", "+923001234567"],
    ["\u202A+92\u00A0300\u00A01234567\u202C", "+923001234567"],
    ["(042) 35761234", "04235761234"],
    ["+923261234567", "+923261234567"],
  ])("parses %j as %s", (text, expectedPhone) => {
    expect(parsePhone(text)).toBe(expectedPhone)
  })

  it.each([
    "",
    "12345",
    "0300-1234567 / 0321-7654321",
    "0300+1234567",
    "call 03001234567",
    "1234567890123456",
  ])("refuses %j", (text) => {
    expect(parsePhone(text)).toBeNull()
  })
})

it.each(["03001234567", "+923001234567", "00923001234567", "+9203001234567"])(
  "reduces %s to its national digits",
  (phone) => {
    expect(toNationalDigits(phone, "92")).toBe("3001234567")
  },
)

it.each([
  ["03001234567", "92", "923001234567"],
  ["00923001234567", "92", "923001234567"],
  ["+447700900123", "92", "447700900123"],
  ["0501234567", "971", "971501234567"],
])("converts %s with calling code %s to %s", (phone, callingCode, expectedDigits) => {
  expect(toInternationalDigits(phone, callingCode)).toBe(expectedDigits)
})

it.each([
  ["03001234567", "0300 1234567"],
  ["+923001234567", "+92 300 1234567"],
  ["1234567", "1234567"],
])("displays %s as %s", (phone, expectedText) => {
  expect(groupPhoneDigits(phone, "92")).toBe(expectedText)
})

it.each([
  ["92", true],
  ["1", true],
  ["999", false],
  ["", false],
])("returns for calling code %j: %s", (text, isExpectedValid) => {
  expect(isCallingCode(text)).toBe(isExpectedValid)
})
