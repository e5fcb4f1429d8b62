import { createBuiltInTemplates } from "../measurements/built-in-templates"
import type { MeasurementSet, MeasurementTemplate, Order, ShopDocument } from "../schema"
import { selectCustomer, selectOrderBalance } from "../selectors"

// The counter never decreases, so an out-of-range imported value could not be undone.
const MAX_ORDER_COUNTER = 9_999_999

function hasUniqueKeys<Item>(items: readonly Item[], getKey: (item: Item) => unknown): boolean {
  return new Set(items.map(getKey)).size === items.length
}

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return hasUniqueKeys(records, (record) => record.id)
}

function hasUniqueFieldIds(set: MeasurementSet): boolean {
  return hasUniqueKeys(set.values, (value) => value.fieldId)
}

function hasExactBuiltInTemplates(templates: readonly MeasurementTemplate[]): boolean {
  const expectedIds = createBuiltInTemplates("").map((template) => template.id)
  const actualIds = templates.filter((template) => template.builtIn).map((template) => template.id)
  return (
    actualIds.length === expectedIds.length && expectedIds.every((id) => actualIds.includes(id))
  )
}

function isOrderConsistent(document: ShopDocument, order: Order): boolean {
  const hasCompletionDate = order.completedAt !== undefined || order.collectedAt !== undefined
  return (
    selectCustomer(document, order.customerId) !== undefined &&
    selectOrderBalance(document, order) >= 0 &&
    (order.status === "completed" || !hasCompletionDate) &&
    hasUniqueIds(order.items) &&
    (order.measurementSnapshot === undefined || hasUniqueFieldIds(order.measurementSnapshot))
  )
}

/** Checks the rules that mutations maintain and that a record's schema cannot express. */
export function satisfiesInvariants(document: ShopDocument): boolean {
  const { customers, templates, measurementSets, orders, payments } = document
  const orderIds = new Set(orders.map((order) => order.id))
  return (
    document.orderCounter <= MAX_ORDER_COUNTER &&
    [customers, templates, measurementSets, orders, payments].every(hasUniqueIds) &&
    hasUniqueKeys(orders, (order) => order.number) &&
    hasExactBuiltInTemplates(templates) &&
    templates.every((template) => hasUniqueIds(template.fields)) &&
    measurementSets.every((set) => selectCustomer(document, set.customerId) !== undefined) &&
    measurementSets.every(hasUniqueFieldIds) &&
    orders.every((order) => isOrderConsistent(document, order)) &&
    payments.every((payment) => orderIds.has(payment.orderId))
  )
}
