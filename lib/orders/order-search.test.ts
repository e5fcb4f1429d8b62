import { buildCustomer, buildOrder } from "@/test/factories"
import { searchOrders } from "./order-search"

const customers = [
  buildCustomer({ id: "ali", name: "Ali", phone: "03004211111" }),
  buildCustomer({ id: "sara", name: "Sara", phone: "03337654321" }),
]
const orders = [
  buildOrder({ number: 7, customerId: "ali" }),
  buildOrder({ number: 42, customerId: "sara" }),
  buildOrder({ number: 985, customerId: "sara" }),
]

function searchOrderNumbers(query) {
  return searchOrders(orders, { query, customers, callingCode: "92" }).map((order) => order.number)
}

it.each(["42", "0042", "۴۲"])("puts order 42 ahead of phone matches for %j", (query) => {
  expect(searchOrderNumbers(query)).toEqual([42, 7])
})

it.each(["#0042", "# 42", "42#"])("matches only order numbers for %j", (query) => {
  expect(searchOrderNumbers(query)).toEqual([42])
})

it("matches part of an order number", () => {
  expect(searchOrderNumbers("98")).toEqual([985])
})

it("matches a phone number typed with spaces", () => {
  expect(searchOrderNumbers("0333 765")).toEqual([42, 985])
})

it("returns every order for a blank query", () => {
  expect(searchOrderNumbers("  ")).toEqual([7, 42, 985])
})
