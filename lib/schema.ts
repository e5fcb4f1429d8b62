import * as v from "valibot"
import { isCalendarDate, isIsoDateTime } from "./dates"
import { hasWholeMinorUnits, MAX_AMOUNT } from "./money"
import { isCallingCode, PHONE_PATTERN } from "./phone"

export const DOCUMENT_VERSION = 1
export const MAX_QUANTITY = 99
export const MAX_MEASUREMENT = 200
export const MAX_ORDER_NUMBER = 999_999
export const MAX_ITEM_COUNT = 100
export const MAX_FIELD_COUNT = 60

export const MAX_LENGTHS = {
  shopName: 60,
  address: 200,
  currency: 8,
  logoUri: 1_000_000,
  customerName: 80,
  templateName: 40,
  fieldLabel: 30,
  garment: 60,
  notes: 2000,
  footer: 120,
} as const

export const LANGUAGES = ["en", "ur"] as const
export const ORDER_STATUSES = ["pending", "in_progress", "completed"] as const
export const PAYMENT_METHODS = ["cash", "bank", "card", "other"] as const
export const MEASUREMENT_UNITS = ["in", "cm"] as const
export const PAPER_WIDTHS_MM = [58, 80] as const
export const PLANS = ["monthly", "yearly"] as const
export const COLLECTION_NAMES = [
  "customers",
  "templates",
  "measurementSets",
  "orders",
  "payments",
] as const

// Field schemas. Each message is a key of the `validation` translations.

function createRequiredTextSchema(field: keyof typeof MAX_LENGTHS) {
  return v.pipe(
    v.string(),
    v.nonEmpty(`${field}Required`),
    v.maxLength(MAX_LENGTHS[field], `${field}TooLong`),
  )
}

function createOptionalTextSchema(field: keyof typeof MAX_LENGTHS) {
  return v.optional(v.pipe(v.string(), v.maxLength(MAX_LENGTHS[field], `${field}TooLong`)))
}

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100))
// Normalized to UTC, because datetimes are compared as strings.
const dateTimeSchema = v.pipe(
  v.string(),
  v.check(isIsoDateTime),
  v.transform((text) => new Date(text).toISOString()),
)
const calendarDateSchema = v.pipe(v.string(), v.check(isCalendarDate))
const phoneSchema = v.pipe(v.string(), v.regex(PHONE_PATTERN, "phoneInvalid"))
const notesSchema = createOptionalTextSchema("notes")
const unitSchema = v.picklist(MEASUREMENT_UNITS)
const fieldLabelSchema = createRequiredTextSchema("fieldLabel")
const orderNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1))
const amountSchema = v.pipe(
  v.number(),
  v.minValue(0, "amountInvalid"),
  v.maxValue(MAX_AMOUNT, "amountTooLarge"),
  v.check(hasWholeMinorUnits, "amountInvalid"),
)

// Record schemas.

export const profileSchema = v.object({
  id: idSchema,
  shopName: createRequiredTextSchema("shopName"),
  address: createOptionalTextSchema("address"),
  phone: v.optional(phoneSchema),
  // A data URI, because a file path does not survive a reinstall.
  logoUri: v.optional(
    v.pipe(v.string(), v.startsWith("data:image/png;base64,"), v.maxLength(MAX_LENGTHS.logoUri)),
  ),
  currency: createRequiredTextSchema("currency"),
  language: v.picklist(LANGUAGES),
  callingCode: v.pipe(v.string(), v.check(isCallingCode, "callingCodeInvalid")),
  minimumOrderNumber: v.optional(v.pipe(orderNumberSchema, v.maxValue(MAX_ORDER_NUMBER))),
})

export const customerSchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema("customerName"),
  phone: phoneSchema,
  notes: notesSchema,
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
})

export const templateFieldSchema = v.object({
  id: idSchema,
  label: fieldLabelSchema,
  unit: unitSchema,
  order: v.pipe(v.number(), v.integer()),
})

export const templateSchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema("templateName"),
  builtIn: v.boolean(),
  fields: v.pipe(v.array(templateFieldSchema), v.nonEmpty(), v.maxLength(MAX_FIELD_COUNT)),
  createdAt: dateTimeSchema,
})

const measurementValueSchema = v.object({
  fieldId: idSchema,
  label: fieldLabelSchema,
  unit: unitSchema,
  value: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_MEASUREMENT)),
})

export const measurementSetSchema = v.object({
  id: idSchema,
  customerId: idSchema,
  templateId: idSchema,
  // Copied like each value's label, so the set keeps its title after the template is deleted.
  templateName: templateSchema.entries.name,
  values: v.pipe(v.array(measurementValueSchema), v.nonEmpty(), v.maxLength(MAX_FIELD_COUNT)),
  notes: notesSchema,
  takenAt: dateTimeSchema,
})

export const orderItemSchema = v.object({
  id: idSchema,
  garment: createRequiredTextSchema("garment"),
  quantity: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_QUANTITY)),
  unitPrice: amountSchema,
})

export const orderSchema = v.object({
  id: idSchema,
  number: orderNumberSchema,
  customerId: idSchema,
  items: v.pipe(v.array(orderItemSchema), v.nonEmpty(), v.maxLength(MAX_ITEM_COUNT)),
  dueDate: calendarDateSchema,
  status: v.picklist(ORDER_STATUSES),
  completedAt: v.optional(dateTimeSchema),
  collectedAt: v.optional(dateTimeSchema),
  measurementSnapshot: v.optional(measurementSetSchema),
  notes: notesSchema,
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
})

export const paymentSchema = v.object({
  id: idSchema,
  orderId: idSchema,
  amount: v.pipe(amountSchema, v.gtValue(0, "amountNotPositive")),
  method: v.picklist(PAYMENT_METHODS),
  paidAt: calendarDateSchema,
  note: notesSchema,
})

const printerConfigSchema = v.object({
  deviceId: v.string(),
  name: v.string(),
  paperWidthMm: v.picklist(PAPER_WIDTHS_MM),
})

export const receiptLayoutSchema = v.object({
  showLogo: v.boolean(),
  showAddress: v.boolean(),
  showPhone: v.boolean(),
  showItems: v.boolean(),
  showPayments: v.boolean(),
  showMeasurementsOnSlip: v.boolean(),
  footer: v.pipe(v.string(), v.maxLength(MAX_LENGTHS.footer, "footerTooLong")),
})

const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(v.picklist(PLANS)),
  expiresAt: v.optional(dateTimeSchema),
  checkedAt: dateTimeSchema,
})

export const shopDocumentSchema = v.object({
  version: v.literal(DOCUMENT_VERSION),
  // Absent once onboarding is complete. Until then `profile.shopName` is empty.
  onboardingStep: v.optional(v.picklist(["language", "shop"])),
  profile: profileSchema,
  customers: v.array(customerSchema),
  templates: v.array(templateSchema),
  measurementSets: v.array(measurementSetSchema),
  orders: v.array(orderSchema),
  payments: v.array(paymentSchema),
  // The highest order number ever issued. It never decreases.
  orderCounter: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  printer: v.optional(printerConfigSchema),
  receiptLayout: receiptLayoutSchema,
  entitlement: entitlementSchema,
  lastExportedAt: v.optional(dateTimeSchema),
})

export type CollectionName = (typeof COLLECTION_NAMES)[number]
export type Language = (typeof LANGUAGES)[number]
export type OrderStatus = (typeof ORDER_STATUSES)[number]
export type PaymentMethod = (typeof PAYMENT_METHODS)[number]
export type MeasurementUnit = (typeof MEASUREMENT_UNITS)[number]
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number]
export type Plan = (typeof PLANS)[number]
export type BusinessProfile = v.InferOutput<typeof profileSchema>
export type Customer = v.InferOutput<typeof customerSchema>
export type TemplateField = v.InferOutput<typeof templateFieldSchema>
export type MeasurementTemplate = v.InferOutput<typeof templateSchema>
export type MeasurementValue = v.InferOutput<typeof measurementValueSchema>
export type MeasurementSet = v.InferOutput<typeof measurementSetSchema>
export type OrderItem = v.InferOutput<typeof orderItemSchema>
export type Order = v.InferOutput<typeof orderSchema>
export type Payment = v.InferOutput<typeof paymentSchema>
export type PrinterConfig = v.InferOutput<typeof printerConfigSchema>
export type ReceiptLayout = v.InferOutput<typeof receiptLayoutSchema>
export type Entitlement = v.InferOutput<typeof entitlementSchema>
export type ShopDocument = v.InferOutput<typeof shopDocumentSchema>
