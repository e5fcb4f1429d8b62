import { addDays } from "date-fns"
import { toCalendarDate } from "@/lib/dates"
import { calculateTotal } from "@/lib/money"
import type {
  MeasurementSet,
  Order,
  OrderItem,
  OrderStatus,
  Payment,
  PaymentMethod,
} from "@/lib/schema"
import { DEMO_GARMENTS } from "./demo-content"
import type { SeededRandom } from "./seeded-random"

const TEN_YEARS_IN_DAYS = 3650
const WEIGHTED_METHODS: PaymentMethod[] = [
  "cash",
  "cash",
  "cash",
  "cash",
  "bank",
  "bank",
  "card",
  "other",
]

/** Each offset is a number of days from today. */
type Schedule = { status: OrderStatus; createdOffset: number; dueOffset: number }

/** The status and due offset of the newest orders, oldest first. The first is the featured order. */
const RECENT_ORDERS: [OrderStatus, number][] = [
  ["in_progress", -2],
  ["completed", -1],
  ["pending", -1],
  ["completed", 0],
  ["in_progress", 0],
  ["pending", 0],
  ["in_progress", 2],
  ["in_progress", 2],
  ["pending", 3],
  ["in_progress", 3],
  ["pending", 3],
  ["pending", 4],
  ["pending", 6],
  ["pending", 7],
  ["pending", 14],
]

type DemoOrdersOptions = {
  orderCount: number
  /** One per customer. */
  measurementSets: MeasurementSet[]
  now: Date
  random: SeededRandom
}

export function getHistoryDayCount(orderCount: number): number {
  return Math.min(TEN_YEARS_IN_DAYS, Math.round(380 + orderCount / 6))
}

function createSchedule(index: number, orderCount: number, random: SeededRandom): Schedule {
  const laterOrderCount = orderCount - 1 - index
  const recentOrder = RECENT_ORDERS[RECENT_ORDERS.length - 1 - laterOrderCount]
  if (recentOrder) {
    const [status, dueOffset] = recentOrder
    return { status, createdOffset: -Math.floor(laterOrderCount / 2), dueOffset }
  }
  // The exponent makes recent months busier than early ones.
  const ageInDays = Math.round(
    getHistoryDayCount(orderCount) * (1 - (index + RECENT_ORDERS.length) / orderCount) ** 1.2,
  )
  const createdOffset = -8 - ageInDays
  return { status: "completed", createdOffset, dueOffset: createdOffset + random.pickInteger(4, 7) }
}

function createItems(isFeatured: boolean, random: SeededRandom): OrderItem[] {
  const mainItem = isFeatured
    ? { garment: "Shalwar kameez", unitPrice: 1500, quantity: 2 }
    : { ...random.pickItem(DEMO_GARMENTS), quantity: random.pickInteger(1, 3) }
  const hasWaistcoat = isFeatured || random.pickInteger(1, 5) === 1
  const items = hasWaistcoat
    ? [mainItem, { garment: "Waistcoat", unitPrice: 800, quantity: 1 }]
    : [mainItem]
  return items.map((item) => ({ id: random.createId(), ...item }))
}

export function createDemoOrders({ orderCount, measurementSets, now, random }: DemoOrdersOptions): {
  orders: Order[]
  payments: Payment[]
} {
  const orders: Order[] = []
  const payments: Payment[] = []
  const toDateTime = (dayOffset: number) => addDays(now, dayOffset).toISOString()
  const toDate = (dayOffset: number) => toCalendarDate(addDays(now, dayOffset))

  function addPayment(orderId: string, amount: number, dayOffset: number) {
    payments.push({
      id: random.createId(),
      orderId,
      amount,
      method: random.pickItem(WEIGHTED_METHODS),
      paidAt: toDate(dayOffset),
    })
  }

  for (let index = 0; index < orderCount; index += 1) {
    const { status, createdOffset, dueOffset } = createSchedule(index, orderCount, random)
    const isFeatured = index === orderCount - RECENT_ORDERS.length
    const snapshot = random.pickItem(isFeatured ? measurementSets.slice(0, 1) : measurementSets)
    const completedOffset = Math.min(0, dueOffset + random.pickItem([-2, -1, -1, 0, 0, 0, 0, 1]))
    const isCollected = status === "completed" && dueOffset < -3
    const order: Order = {
      id: random.createId(),
      number: index + 1,
      customerId: snapshot.customerId,
      items: createItems(isFeatured, random),
      dueDate: toDate(dueOffset),
      status,
      completedAt: status === "completed" ? toDateTime(completedOffset) : undefined,
      collectedAt: isCollected ? toDateTime(dueOffset + 1) : undefined,
      measurementSnapshot: snapshot,
      createdAt: toDateTime(createdOffset),
      updatedAt: toDateTime(createdOffset),
    }
    orders.push(order)

    const advance = isFeatured ? 1000 : random.pickItem([300, 500, 800])
    addPayment(order.id, advance, createdOffset)
    const isSettled = isCollected && random.pickInteger(1, 40) > 1
    if (isSettled) addPayment(order.id, calculateTotal(order.items) - advance, dueOffset + 1)
  }
  return { orders, payments }
}
