import * as v from "valibot"
import { removeById, upsertById } from "../collections"
import {
  acceptMutation,
  refuseMutation,
  type MutationContext,
  type MutationResult,
} from "../mutation"
import { customerSchema, type Customer, type ShopDocument } from "../schema"
import { selectCustomer, selectCustomerOrders } from "../selectors"

export type CustomerInput = Pick<Customer, "id" | "name" | "phone" | "notes">

/** Creates the customer with `input.id`, or replaces it if it exists. */
export function saveCustomer(
  document: ShopDocument,
  input: CustomerInput,
  { now }: MutationContext,
): MutationResult {
  const updatedAt = now.toISOString()
  const createdAt = selectCustomer(document, input.id)?.createdAt ?? updatedAt
  const customer = v.parse(customerSchema, { ...input, createdAt, updatedAt })
  return acceptMutation({ ...document, customers: upsertById(document.customers, customer) })
}

/** Deletes a customer and their measurement sets. Refuses if the customer has orders. */
export function deleteCustomer(
  document: ShopDocument,
  customerId: string,
): MutationResult<{ reason: "has_orders" }> {
  if (selectCustomerOrders(document, customerId).length > 0) {
    return refuseMutation({ reason: "has_orders" })
  }
  return acceptMutation({
    ...document,
    customers: removeById(document.customers, customerId),
    measurementSets: document.measurementSets.filter((set) => set.customerId !== customerId),
  })
}
