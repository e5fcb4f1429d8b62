import { buildCustomer } from "@/test/factories"
import { sortCustomersByName } from "./customer-sort"

it.each([
  ["ignores case and accents", ["ali", "Bilal", "Émile", "Farhan"]],
  ["keeps a first name together", ["Ali Ahmed", "Ali Zafar", "Alia"]],
  ["follows the Urdu alphabet", ["آصف", "بلال", "پرویز", "تنویر", "کاشف", "مریم", "ہما", "یاسر"]],
  ["sorts Arabic letter forms with the Urdu ones", ["وقار", "هما", "ياسر", "یوسف"]],
  ["puts Latin script first", ["Zubair", "احمد"]],
])("%s", (_, expectedNames) => {
  const customers = expectedNames.map((name) => buildCustomer({ name })).reverse()

  expect(sortCustomersByName(customers).map(({ name }) => name)).toEqual(expectedNames)
})
