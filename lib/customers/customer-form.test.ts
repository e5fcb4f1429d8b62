import * as v from "valibot"
import { buildCustomer } from "@/test/factories"
import { createCustomerFormValues, customerFormSchema, findCustomersByPhone } from "./customer-form"

describe("customerFormSchema", () => {
  it("normalizes pasted text", () => {
    const values = { name: "\u200E Ali \n Raza ", phone: "۰۳۰۰-۱۲۳۴۵۶۷", notes: " " }

    expect(v.parse(customerFormSchema, values)).toEqual({ name: "Ali Raza", phone: "03001234567" })
  })

  it.each([
    ["customerNameRequired", { name: " " }],
    ["customerNameTooLong", { name: "a".repeat(81) }],
    ["phoneInvalid", { phone: "12345" }],
  ])("reports %s", (message, overrides) => {
    const values = { name: "Ali", phone: "03001234567", notes: "", ...overrides }

    expect(v.safeParse(customerFormSchema, values).issues).toMatchObject([{ message }])
  })
})

describe("createCustomerFormValues", () => {
  it.each([
    [" Zubair ", { name: "Zubair", phone: "" }],
    ["0321-765", { name: "", phone: "0321-765" }],
  ])("puts the search query %j in the matching field", (query, expected) => {
    expect(createCustomerFormValues(undefined, query)).toMatchObject(expected)
  })
})

describe("findCustomersByPhone", () => {
  const customers = [buildCustomer({ phone: "03001234567" })]

  it.each(["0300 1234567", "+92 300 1234567", "00923001234567"])("matches %j", (text) => {
    expect(findCustomersByPhone(customers, text, "92")).toEqual(customers)
  })

  it.each(["0300123456", "+443001234567", ""])("does not match %j", (text) => {
    expect(findCustomersByPhone(customers, text, "92")).toEqual([])
  })
})
