import fc from "fast-check"
import { fromMinorUnits, MAX_AMOUNT, toMinorUnits } from "@/lib/money"
import { LANGUAGES, MEASUREMENT_UNITS, PAYMENT_METHODS } from "@/lib/schema"
import { buildDocument } from "./factories"

const createOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined })
const createList = (fields, minLength = 0) =>
  fc.array(fc.record(fields), { minLength, maxLength: 3 })

const id = fc.noShrink(fc.noBias(fc.uuid()))
// Any code points, including quotes, control characters and byte order marks.
const text = fc.string({ unit: "binary", minLength: 1, maxLength: 15 })
const phone = fc.stringMatching(/^\+?\d{7,14}$/)
const unit = fc.constantFrom(...MEASUREMENT_UNITS)
const dateTime = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString())
const calendarDate = dateTime.map((value) => value.slice(0, 10))
const notes = createOptional(text)

const profile = fc.record({
  shopName: text,
  address: createOptional(text),
  phone: createOptional(phone),
  logoUri: createOptional(fc.base64String().map((base64) => `data:image/png;base64,${base64}`)),
  language: fc.constantFrom(...LANGUAGES),
  minimumOrderNumber: createOptional(fc.integer({ min: 1, max: 999_999 })),
})

const customTemplates = createList({
  id,
  name: text,
  builtIn: fc.constant(false),
  fields: createList({ id, label: text, unit, order: fc.nat(60) }, 1),
  createdAt: dateTime,
})

const setFields = {
  id,
  customerId: id,
  templateId: id,
  templateName: text,
  values: createList(
    { fieldId: id, label: text, unit, value: fc.nat(1600).map((eighths) => eighths / 8) },
    1,
  ),
  notes,
  takenAt: dateTime,
}

// Three payments of at most 100 cannot exceed one item of at least 300.
const paymentAmount = fc.integer({ min: 1, max: 10_000 }).map(fromMinorUnits)
const unitPrice = fc.integer({ min: 30_000, max: toMinorUnits(MAX_AMOUNT) }).map(fromMinorUnits)

const ordersWithPayments = createList({
  id,
  items: createList({ id, garment: text, quantity: fc.integer({ min: 1, max: 99 }), unitPrice }, 1),
  dueDate: calendarDate,
  progress: fc.oneof(
    fc.record({ status: fc.constantFrom("pending", "in_progress") }),
    fc.record({
      status: fc.constant("completed"),
      completedAt: dateTime,
      collectedAt: createOptional(dateTime),
    }),
  ),
  measurementSnapshot: createOptional(fc.record(setFields)),
  notes,
  createdAt: dateTime,
  updatedAt: dateTime,
  payments: createList({
    id,
    amount: paymentAmount,
    method: fc.constantFrom(...PAYMENT_METHODS),
    paidAt: calendarDate,
    note: notes,
  }),
})

const customersWithRecords = createList({
  id,
  name: text,
  phone,
  notes,
  createdAt: dateTime,
  updatedAt: dateTime,
  sets: createList(setFields),
  orders: ordersWithPayments,
})

/** Generates valid free-plan documents with every kind of record. */
export const documentArbitrary = fc
  .record({ profile, customTemplates, customersWithRecords })
  .map((parts) => {
    const document = buildDocument({ profile: parts.profile })
    document.templates.push(...parts.customTemplates)
    for (const { sets, orders, ...customer } of parts.customersWithRecords) {
      document.customers.push(customer)
      document.measurementSets.push(...sets.map((set) => ({ ...set, customerId: customer.id })))
      for (const { progress, payments, ...order } of orders) {
        document.orderCounter += 1
        const number = document.orderCounter
        document.orders.push({ ...order, ...progress, number, customerId: customer.id })
        document.payments.push(...payments.map((payment) => ({ ...payment, orderId: order.id })))
      }
    }
    return document
  })
