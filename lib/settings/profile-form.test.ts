import * as v from "valibot"
import { buildDocument } from "@/test/factories"
import { createProfileFormSchema, createProfileFormValues } from "./profile-form"

function parseForm(overrides, currentNextOrderNumber = 1) {
  const values = createProfileFormValues(buildDocument().profile, currentNextOrderNumber)
  return v.parse(createProfileFormSchema(currentNextOrderNumber), { ...values, ...overrides })
}

describe("callingCode", () => {
  it.each(["92", "+92", "0092", "092", " + 92 ", "(+92)", "۹۲", "+٩٢", "\u202A+92\u202C"])(
    "reads %j as 92",
    (callingCode) => {
      expect(parseForm({ callingCode }).callingCode).toBe("92")
    },
  )

  it.each(["", "+", "0", "999", "0300", "PK", "+923001234567"])("rejects %j", (callingCode) => {
    expect(() => parseForm({ callingCode })).toThrow("callingCodeInvalid")
  })
})

describe("nextOrderNumber", () => {
  it.each([
    ["15422", 15_422],
    ["#15,422", 15_422],
    [" # 15 422 ", 15_422],
    ["۱۵۴۲۲", 15_422],
    ["۱۵،۴۲۲#", 15_422],
    ["#0042", 42],
    ["1,15,422", 115_422],
    ["999,999", 999_999],
  ])("reads %j as %i", (nextOrderNumber, expected) => {
    expect(parseForm({ nextOrderNumber }).nextOrderNumber).toBe(expected)
  })

  it.each(["", "#", "0", "-5", "15.422", "15,4", "1e3", "0x10", "A12", "1000000"])(
    "rejects %j",
    (nextOrderNumber) => {
      expect(() => parseForm({ nextOrderNumber })).toThrow("orderNumberInvalid")
    },
  )

  it("accepts an unchanged number above 999,999", () => {
    expect(parseForm({}, 1_000_000).nextOrderNumber).toBe(1_000_000)
  })
})

describe("currency", () => {
  it("trims the symbol", () => {
    expect(parseForm({ currency: " AED " }).currency).toBe("AED")
  })

  it.each([
    [" ", "currencyRequired"],
    ["Pak Rupee", "currencyTooLong"],
  ])("rejects %j with %s", (currency, expectedMessage) => {
    expect(() => parseForm({ currency })).toThrow(expectedMessage)
  })
})
