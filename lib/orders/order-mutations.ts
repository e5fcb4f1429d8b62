import * as v from "valibot"
import { removeById, upsertById } from "../collections"
import { toCalendarDate } from "../dates"
import { calculatePaid, calculateTotal, MAX_AMOUNT } from "../money"
import {
  acceptMutation,
  refuseMutation,
  type MutationContext,
  type MutationResult,
  type NotFoundRefusal,
  type SubscriptionRefusal,
} from "../mutation"
import {
  orderSchema,
  type Order,
  type OrderStatus,
  type Payment,
  type ShopDocument,
} from "../schema"
import {
  selectCustomer,
  selectNextOrderNumber,
  selectOrder,
  selectOrderPayments,
} from "../selectors"
import { canUseFeature } from "../subscription/feature-gate"
import { savePayment, type PaymentRefusal } from "./payment-mutations"

export type OrderInput = Pick<
  Order,
  "id" | "customerId" | "items" | "dueDate" | "measurementSnapshot" | "notes"
>
export type NewOrderInput = OrderInput & { advance?: Pick<Payment, "amount" | "method"> }
export type OrderProgress = Pick<Order, "id" | "status" | "completedAt" | "collectedAt">

type TotalTooLargeRefusal = { reason: "total_too_large" }
type TotalBelowPaidRefusal = { reason: "total_below_paid"; paidAmount: number }

function putOrder(
  document: ShopDocument,
  order: Omit<Order, "updatedAt">,
  now: Date,
): ShopDocument {
  const validOrder = v.parse(orderSchema, { ...order, updatedAt: now.toISOString() })
  return { ...document, orders: upsertById(document.orders, validOrder) }
}

/** Creates an order and its advance payment. A repeated `id`, as from a double tap, is a no-op. */
export function insertOrder(
  document: ShopDocument,
  { advance, ...input }: NewOrderInput,
  context: MutationContext,
): MutationResult<SubscriptionRefusal | TotalTooLargeRefusal | PaymentRefusal> {
  const { now, createId } = context
  if (selectOrder(document, input.id)) return acceptMutation(document)
  if (!selectCustomer(document, input.customerId)) return refuseMutation({ reason: "not_found" })
  if (calculateTotal(input.items) > MAX_AMOUNT) return refuseMutation({ reason: "total_too_large" })
  if (!canUseFeature(document, "create_order", now)) {
    return refuseMutation({ reason: "subscription_required" })
  }

  const number = selectNextOrderNumber(document)
  const documentWithOrder = putOrder(
    { ...document, orderCounter: number },
    { ...input, number, status: "pending", createdAt: now.toISOString() },
    now,
  )
  if (!advance) return acceptMutation(documentWithOrder)

  const payment = { ...advance, id: createId(), orderId: input.id, paidAt: toCalendarDate(now) }
  return savePayment(documentWithOrder, payment, context)
}

/** Replaces the editable fields of an order. An omitted optional field is cleared. */
export function updateOrder(
  document: ShopDocument,
  { measurementSnapshot, notes, ...input }: OrderInput,
  { now }: MutationContext,
): MutationResult<NotFoundRefusal | TotalTooLargeRefusal | TotalBelowPaidRefusal> {
  const order = selectOrder(document, input.id)
  if (!order || !selectCustomer(document, input.customerId)) {
    return refuseMutation({ reason: "not_found" })
  }
  if (calculateTotal(input.items) > MAX_AMOUNT) return refuseMutation({ reason: "total_too_large" })
  const paidAmount = calculatePaid(selectOrderPayments(document, order.id))
  if (calculateTotal(input.items) < paidAmount) {
    return refuseMutation({ reason: "total_below_paid", paidAmount })
  }
  return acceptMutation(putOrder(document, { ...order, ...input, measurementSnapshot, notes }, now))
}

/** Sets the status and both of its timestamps. Undo passes the order as it was before. */
export function setOrderProgress(
  document: ShopDocument,
  { id, status, completedAt, collectedAt }: OrderProgress,
  { now }: MutationContext,
): MutationResult<NotFoundRefusal> {
  const order = selectOrder(document, id)
  if (!order) return refuseMutation({ reason: "not_found" })
  return acceptMutation(putOrder(document, { ...order, status, completedAt, collectedAt }, now))
}

/** Sets `status`. Leaving `completed` clears `completedAt` and `collectedAt`. */
export function setOrderStatus(
  document: ShopDocument,
  { orderId, status }: { orderId: string; status: OrderStatus },
  context: MutationContext,
): MutationResult<NotFoundRefusal> {
  if (selectOrder(document, orderId)?.status === status) return acceptMutation(document)
  const completedAt = status === "completed" ? context.now.toISOString() : undefined
  return setOrderProgress(document, { id: orderId, status, completedAt }, context)
}

export function setOrderCollected(
  document: ShopDocument,
  { orderId, isCollected }: { orderId: string; isCollected: boolean },
  { now }: MutationContext,
): MutationResult<NotFoundRefusal | { reason: "not_completed" }> {
  const order = selectOrder(document, orderId)
  if (!order) return refuseMutation({ reason: "not_found" })
  if (order.status !== "completed") return refuseMutation({ reason: "not_completed" })
  const collectedAt = isCollected ? now.toISOString() : undefined
  return acceptMutation(putOrder(document, { ...order, collectedAt }, now))
}

/** Deletes an order and its payments. `orderCounter` is unchanged, so the number is not reused. */
export function deleteOrder(document: ShopDocument, orderId: string): MutationResult {
  return acceptMutation({
    ...document,
    orders: removeById(document.orders, orderId),
    payments: document.payments.filter((payment) => payment.orderId !== orderId),
  })
}
