import { createEmptyDocument } from "@/lib/empty-document"

/** Saturday 9 January 2027, 11:00 in Karachi. */
export const NOW = new Date("2027-01-09T06:00:00.000Z")
export const TODAY = "2027-01-09"

const CREATED_AT = "2027-01-02T06:00:00.000Z"

export function buildCustomer(overrides = {}) {
  return {
    id: "customer-1",
    name: "Ali Raza",
    phone: "03001234567",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  }
}

export function buildOrderItem(overrides = {}) {
  return { id: "item-1", garment: "Shalwar kameez", quantity: 1, unitPrice: 1500, ...overrides }
}

/** The ID is `order-<number>` unless it is overridden. */
export function buildOrder({ number = 1, ...overrides } = {}) {
  return {
    id: `order-${number}`,
    number,
    customerId: "customer-1",
    items: [buildOrderItem()],
    dueDate: "2027-01-16",
    status: "pending",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  }
}

export function buildOrders(orderCount, overrides = {}) {
  return Array.from({ length: orderCount }, (_, index) =>
    buildOrder({ number: index + 1, ...overrides }),
  )
}

export function buildPayment(overrides = {}) {
  return {
    id: "payment-1",
    orderId: "order-1",
    amount: 500,
    method: "cash",
    paidAt: TODAY,
    ...overrides,
  }
}

export function buildMeasurementSet(overrides = {}) {
  return {
    id: "set-1",
    customerId: "customer-1",
    templateId: "shirt",
    templateName: "Shirt",
    values: [
      { fieldId: "shirt.shoulder", label: "Shoulder", unit: "in", value: 18 },
      { fieldId: "shirt.chest", label: "Chest", unit: "in", value: 40 },
    ],
    takenAt: CREATED_AT,
    ...overrides,
  }
}

export function buildActiveEntitlement(overrides = {}) {
  return {
    active: true,
    plan: "monthly",
    expiresAt: "2027-02-01T06:00:00.000Z",
    checkedAt: CREATED_AT,
    ...overrides,
  }
}

/** A free-plan shop after onboarding. With `orders`, it has the default customer unless overridden. */
export function buildDocument({ profile = {}, orders = [], ...overrides } = {}) {
  const { onboardingStep, ...document } = createEmptyDocument("en", {
    now: new Date(CREATED_AT),
    createId: () => "profile-1",
  })
  return {
    ...document,
    profile: { ...document.profile, shopName: "Noor Tailors", ...profile },
    customers: orders.length > 0 ? [buildCustomer()] : [],
    orders,
    orderCounter: Math.max(0, ...orders.map((order) => order.number)),
    ...overrides,
  }
}

export function buildMutationContext(overrides = {}) {
  return { now: NOW, createId: () => "new-id", ...overrides }
}
