import * as v from "valibot"
import {
  createLineInputSchema,
  createOptionalTextInputSchema,
  phoneInputSchema,
} from "../input-schemas"
import { parsePhone, removePhonePunctuation, toNationalDigits } from "../phone"
import { customerSchema, type Customer } from "../schema"

export const customerFormSchema = v.object({
  name: createLineInputSchema(customerSchema.entries.name),
  phone: phoneInputSchema,
  notes: createOptionalTextInputSchema(customerSchema.entries.notes),
})

type CustomerFormValues = v.InferInput<typeof customerFormSchema>

/** Returns the values of `customer`, or puts `searchQuery` in the name or phone field of a new one. */
export function createCustomerFormValues(
  customer: Customer | undefined,
  searchQuery: string,
): CustomerFormValues {
  if (customer) return { name: customer.name, phone: customer.phone, notes: customer.notes ?? "" }
  const text = searchQuery.trim()
  const isPhone = /^\+?\d+$/.test(removePhonePunctuation(text))
  return { name: isPhone ? "" : text, phone: isPhone ? text : "", notes: "" }
}

/** Returns the `customers` whose number is `phoneText` under any trunk or country prefix. */
export function findCustomersByPhone(
  customers: readonly Customer[],
  phoneText: string,
  callingCode: string,
): Customer[] {
  const phone = parsePhone(phoneText)
  if (phone === null) return []
  const nationalDigits = toNationalDigits(phone, callingCode)
  return customers.filter(
    (customer) => toNationalDigits(customer.phone, callingCode) === nationalDigits,
  )
}
