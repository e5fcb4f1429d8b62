import * as v from "valibot"
import { addCalendarDays, type CalendarDate } from "../dates"
import {
  allowBlankInput,
  createAmountInputSchema,
  createOptionalTextInputSchema,
} from "../input-schemas"
import { parseAmount } from "../parse-amount"
import {
  measurementSetSchema,
  orderItemSchema,
  orderSchema,
  paymentSchema,
  type ShopDocument,
} from "../schema"
import { selectCustomerMeasurementSets, selectOrder } from "../selectors"

const DEFAULT_DUE_DAY_OFFSET = 7
const SUGGESTED_DUE_DAY_OFFSETS = [3, DEFAULT_DUE_DAY_OFFSET, 10, 14]

const priceInputSchema = createAmountInputSchema(orderItemSchema.entries.unitPrice)

/** Returns the quantity parsed from `text`, or null if it is not a whole number from 1 to 99. */
export function parseQuantity(text: string): number | null {
  const quantity = parseAmount(text)
  return v.is(orderItemSchema.entries.quantity, quantity) ? quantity : null
}

const quantityInputSchema = v.pipe(
  v.string(),
  v.transform(parseQuantity),
  v.number("quantityInvalid"),
)

export const orderFormSchema = v.object({
  customerId: v.pipe(v.string(), v.nonEmpty("customerRequired")),
  measurementSnapshot: v.nullable(measurementSetSchema),
  items: v.pipe(
    v.array(
      v.object({
        ...orderItemSchema.entries,
        quantity: quantityInputSchema,
        unitPrice: priceInputSchema,
      }),
    ),
    v.nonEmpty("itemsRequired"),
  ),
  dueDate: orderSchema.entries.dueDate,
  advanceAmount: allowBlankInput(priceInputSchema),
  advanceMethod: paymentSchema.entries.method,
  notes: createOptionalTextInputSchema(orderSchema.entries.notes),
})

export type OrderFormValues = v.InferInput<typeof orderFormSchema>
export type OrderFormOutput = v.InferOutput<typeof orderFormSchema>

/** What the order editor starts from. With no property, it starts blank. */
export type OrderFormSource = {
  /** The order to edit. */
  orderId?: string
  /** The order to copy into a new one. */
  repeatedOrderId?: string
  /** The customer of a new order. */
  customerId?: string
}

export function createOrderFormValues(
  document: ShopDocument,
  source: OrderFormSource,
  today: CalendarDate,
): OrderFormValues {
  const sourceOrderId = source.orderId ?? source.repeatedOrderId
  const sourceOrder = sourceOrderId ? selectOrder(document, sourceOrderId) : undefined
  const customerId = sourceOrder?.customerId ?? source.customerId ?? ""

  // A repeated order takes the customer's latest set of the same template.
  const sets = selectCustomerMeasurementSets(document, customerId)
  const sourceSnapshot = sourceOrder?.measurementSnapshot
  const latestSet =
    sets.find((set) => set.templateId === sourceSnapshot?.templateId) ?? sourceSnapshot ?? sets[0]

  const values: OrderFormValues = {
    customerId,
    measurementSnapshot: latestSet ?? null,
    items:
      sourceOrder?.items.map((item) => ({
        ...item,
        quantity: String(item.quantity),
        unitPrice: String(item.unitPrice),
      })) ?? [],
    dueDate: addCalendarDays(today, DEFAULT_DUE_DAY_OFFSET),
    advanceAmount: "",
    advanceMethod: "cash",
    notes: sourceOrder?.notes ?? "",
  }
  if (!source.orderId || !sourceOrder) return values
  return { ...values, dueDate: sourceOrder.dueDate, measurementSnapshot: sourceSnapshot ?? null }
}

/** Returns four due dates in order. `selectedDate` replaces the last if it is not among them. */
export function listDueDateOptions(
  today: CalendarDate,
  selectedDate: CalendarDate,
): CalendarDate[] {
  const dates = SUGGESTED_DUE_DAY_OFFSETS.map((dayOffset) => addCalendarDays(today, dayOffset))
  return dates.includes(selectedDate) ? dates : [...dates.slice(0, -1), selectedDate].sort()
}
