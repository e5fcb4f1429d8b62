import * as v from "valibot"
import { acceptMutation, type MutationContext, type MutationResult } from "../mutation"
import {
  receiptLayoutSchema,
  type Entitlement,
  type PrinterConfig,
  type ReceiptLayout,
  type ShopDocument,
} from "../schema"

/** Stores the paired `printer`. `undefined` forgets it. */
export function setPrinter(
  document: ShopDocument,
  printer: PrinterConfig | undefined,
): MutationResult {
  return acceptMutation({ ...document, printer })
}

export function updateReceiptLayout(
  document: ShopDocument,
  input: Partial<ReceiptLayout>,
): MutationResult {
  const receiptLayout = v.parse(receiptLayoutSchema, { ...document.receiptLayout, ...input })
  return acceptMutation({ ...document, receiptLayout })
}

export function setEntitlement(document: ShopDocument, entitlement: Entitlement): MutationResult {
  return acceptMutation({ ...document, entitlement })
}

export function recordExport(
  document: ShopDocument,
  _input: void,
  { now }: MutationContext,
): MutationResult {
  return acceptMutation({ ...document, lastExportedAt: now.toISOString() })
}
