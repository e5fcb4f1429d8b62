import type { TFunction } from "i18next"
import type { Formatters } from "../formatters"
import type {
  BusinessProfile,
  Customer,
  Order,
  PaperWidthMm,
  Payment,
  ReceiptLayout,
  ShopDocument,
} from "../schema"
import { selectCustomer, selectOrder, selectOrderPayments } from "../selectors"
import type { PrintRequest } from "./print-request"

export type ReceiptKind = Exclude<PrintRequest["kind"], "test_page">

export type OrderContent = {
  kind: ReceiptKind
  order: Order
  customer: Pick<Customer, "name" | "phone">
  payments: readonly Payment[]
}

/** What is printed. */
export type ReceiptContent = OrderContent | { kind: "test_page" }

/** The shop's settings and language, which apply to everything that it prints. */
export type ReceiptSettings = {
  profile: BusinessProfile
  layout: ReceiptLayout
  paperWidthMm: PaperWidthMm
  t: TFunction
  formatters: Formatters
}

/** Returns the records of `orderId`, or `undefined` if the order no longer exists. */
export function selectOrderContent(
  document: ShopDocument,
  orderId: string,
  kind: ReceiptKind,
): OrderContent | undefined {
  const order = selectOrder(document, orderId)
  const customer = order && selectCustomer(document, order.customerId)
  if (!order || !customer) return undefined
  return { kind, order, customer, payments: selectOrderPayments(document, orderId) }
}
