import * as v from "valibot"
import { removeById, upsertById } from "../collections"
import { toCalendarDate } from "../dates"
import { calculateBalance } from "../money"
import {
  acceptMutation,
  refuseMutation,
  type MutationContext,
  type MutationResult,
  type NotFoundRefusal,
} from "../mutation"
import { paymentSchema, type Order, type Payment, type ShopDocument } from "../schema"
import { selectOrder } from "../selectors"

export type PaymentRefusal =
  NotFoundRefusal | { reason: "exceeds_balance" } | { reason: "future_date" }

/** Returns the largest amount that `paymentId` can have: the balance of `order` without it. */
export function selectPayableAmount(
  document: ShopDocument,
  order: Order,
  paymentId: string,
): number {
  const otherPayments = document.payments.filter(
    (payment) => payment.orderId === order.id && payment.id !== paymentId,
  )
  return calculateBalance(order, otherPayments)
}

/** Creates the payment with `input.id`, or replaces it if it exists. */
export function savePayment(
  document: ShopDocument,
  input: Payment,
  { now }: MutationContext,
): MutationResult<PaymentRefusal> {
  const payment = v.parse(paymentSchema, input)
  const order = selectOrder(document, payment.orderId)
  if (!order) return refuseMutation({ reason: "not_found" })
  if (payment.paidAt > toCalendarDate(now)) return refuseMutation({ reason: "future_date" })
  if (payment.amount > selectPayableAmount(document, order, payment.id)) {
    return refuseMutation({ reason: "exceeds_balance" })
  }
  return acceptMutation({ ...document, payments: upsertById(document.payments, payment) })
}

export function deletePayment(document: ShopDocument, paymentId: string): MutationResult {
  return acceptMutation({ ...document, payments: removeById(document.payments, paymentId) })
}
