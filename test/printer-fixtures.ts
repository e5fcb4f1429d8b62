import { buildActiveEntitlement, buildDocument, buildOrder } from "./factories"

/** A subscribed shop that has one order and is paired with the fake printer. */
export function buildPairedShop(overrides = {}) {
  return buildDocument({
    orders: [buildOrder()],
    entitlement: buildActiveEntitlement(),
    printer: { deviceId: "printer-1", name: "MTP-II", paperWidthMm: 58 },
    ...overrides,
  })
}

export const EVERY_BYTE_VALUE = Uint8Array.from({ length: 256 }, (_, index) => index)
