import { addDays } from "date-fns"
import { createEmptyDocument } from "@/lib/empty-document"
import type {
  Customer,
  Language,
  MeasurementSet,
  MeasurementTemplate,
  ShopDocument,
} from "@/lib/schema"
import { DEMO_MEASUREMENTS, DEMO_TEXT } from "./demo-content"
import { DEMO_LOGO_URI } from "./demo-logo"
import { createDemoOrders, getHistoryDayCount } from "./demo-orders"
import { createSeededRandom, type SeededRandom } from "./seeded-random"

const ORDERS_PER_CUSTOMER = 3

type DemoShopOptions = {
  orderCount: number
  now: Date
  language?: Language
  seed?: number
}

function createCustomer(
  index: number,
  language: Language,
  createdAt: string,
  random: SeededRandom,
): Customer {
  const { firstNames, lastNames, customerNotes } = DEMO_TEXT[language]
  return {
    id: random.createId(),
    name: `${firstNames[index % firstNames.length]} ${lastNames[index % lastNames.length]}`,
    phone:
      index === 0
        ? "03001234567"
        : `03${random.pickItem(["00", "21", "33", "45"])}${random.pickInteger(1_000_000, 9_999_999)}`,
    notes: index % 10 === 0 ? customerNotes : undefined,
    createdAt,
    updatedAt: createdAt,
  }
}

function createMeasurementSet(
  customer: Customer,
  template: MeasurementTemplate,
  language: Language,
  random: SeededRandom,
): MeasurementSet {
  return {
    id: random.createId(),
    customerId: customer.id,
    templateId: template.id,
    templateName: template.name,
    values: template.fields.map(({ id, label, unit }, index) => ({
      fieldId: id,
      label,
      unit,
      value: (DEMO_MEASUREMENTS[index] ?? 0) + random.pickItem([-1, -0.5, 0, 0, 0.25, 0.5, 1]),
    })),
    notes: DEMO_TEXT[language].styleNotes,
    takenAt: customer.createdAt,
  }
}

/** Returns a subscribed shop with a paired printer and `orderCount` orders dated relative to `now`. */
export function createDemoShop({
  orderCount,
  now,
  language = "en",
  seed = 1,
}: DemoShopOptions): ShopDocument {
  const random = createSeededRandom(seed)
  const { shopName, address, footer } = DEMO_TEXT[language]
  const openedAt = addDays(now, -getHistoryDayCount(orderCount) - 30)
  const document = createEmptyDocument(language, { now: openedAt, createId: random.createId })

  const customers = Array.from(
    { length: Math.ceil(orderCount / ORDERS_PER_CUSTOMER) },
    (_, index) => createCustomer(index, language, openedAt.toISOString(), random),
  )
  const measurementSets = document.templates
    .slice(0, 1)
    .flatMap((template) =>
      customers.map((customer) => createMeasurementSet(customer, template, language, random)),
    )

  return {
    ...document,
    onboardingStep: undefined,
    profile: {
      ...document.profile,
      shopName,
      address,
      phone: "04230000000",
      logoUri: DEMO_LOGO_URI,
    },
    customers,
    measurementSets,
    ...createDemoOrders({ orderCount, measurementSets, now, random }),
    orderCounter: orderCount,
    printer: { deviceId: "printer-1", name: "MTP-II", paperWidthMm: 58 },
    receiptLayout: { ...document.receiptLayout, footer },
    entitlement: {
      active: true,
      plan: "yearly",
      expiresAt: addDays(now, 240).toISOString(),
      checkedAt: now.toISOString(),
    },
    lastExportedAt: addDays(now, -3).toISOString(),
  }
}
