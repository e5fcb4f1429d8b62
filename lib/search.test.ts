import { buildCustomer } from "@/test/factories"
import { searchCustomers } from "./search"

function isMatch(query, customerFields) {
  return searchCustomers([buildCustomer(customerFields)], query, "92").length === 1
}

it.each([
  ["sar", "Sara"],
  [" SARA ", "Sara"],
  ["abdulrehman", "Abdul Rehman"],
  ["zia ul", "Zia-ul-Haq"],
  ["jose", "José"],
  ["عل\u064A", "عل\u06CC"],
  ["فاطم\u0629", "فاطم\u06C1"],
  ["\u0643اشف", "\u06A9اشف"],
  ["امنہ", "آمنہ"],
  ["محمد", "مُحَمَّد"],
  ["محـــمد", "محمد"],
])("finds by the query %j the name %j", (query, name) => {
  expect(isMatch(query, { name })).toBe(true)
})

describe.each(["03001234567", "+923001234567", "00923001234567"])(
  "a phone stored as %s",
  (phone) => {
    it.each(["4567", "0300-123", "+92 300", "0092300", "0300 1234567", "۰۳۰۰", "92300123"])(
      "is found by %j",
      (query) => {
        expect(isMatch(query, { phone })).toBe(true)
      },
    )

    it.each(["0321", "0234", "+44 300", "zubair", "(", ".*"])("is not found by %j", (query) => {
      expect(isMatch(query, { phone })).toBe(false)
    })
  },
)
