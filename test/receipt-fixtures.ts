import { encodePrintRequest } from "@/lib/receipt/encode-print-request"
import { decodeEscPos } from "./escpos-decoder"
import {
  buildActiveEntitlement,
  buildCustomer,
  buildDocument,
  buildMeasurementSet,
  buildOrder,
  buildOrderItem,
  buildPayment,
  TODAY,
} from "./factories"
import { CAPTURED_PNG } from "./images.fake"

/** A subscribed shop with a paired printer and one order of Rs 3,800, of which Rs 1,000 is paid. */
export function buildPrintingShop({
  profile,
  layout,
  order,
  customer,
  payments = [buildPayment({ amount: 1000 })],
  paperWidthMm = 58,
} = {}) {
  const items = [
    buildOrderItem({ quantity: 2 }),
    buildOrderItem({ id: "item-2", garment: "Waistcoat", unitPrice: 800 }),
  ]
  const document = buildDocument({
    profile: { address: "Shop 12, Main Bazaar, Lahore", phone: "03217654321", ...profile },
    customers: [buildCustomer(customer)],
    orders: [buildOrder({ items, measurementSnapshot: buildMeasurementSet(), ...order })],
    payments,
    printer: { deviceId: "printer-1", name: "MTP-II", paperWidthMm },
    entitlement: buildActiveEntitlement(),
  })
  return { ...document, receiptLayout: { ...document.receiptLayout, ...layout } }
}

/**
 * Encodes `kind` for `buildPrintingShop(shopOptions)` and decodes the bytes. `captures` has the
 * lines of each bitmap capture.
 */
export async function createPrintout({
  kind = "receipt",
  orderId = "order-1",
  capturedPng = CAPTURED_PNG,
  ...shopOptions
} = {}) {
  const captureLines = jest.fn(async () => capturedPng)
  const bytes = await encodePrintRequest(
    { kind, orderId },
    { document: buildPrintingShop(shopOptions), today: TODAY, captureLines },
  )
  return { ...decodeEscPos(bytes), captures: captureLines.mock.calls.map(([lines]) => lines) }
}
