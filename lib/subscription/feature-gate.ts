import type { ShopDocument } from "../schema"
import { hasFullAccess } from "./entitlement"

export const FREE_ORDER_LIMIT = 15

export type GatedFeature = "create_order" | "custom_template" | "print"

export function canUseFeature(document: ShopDocument, feature: GatedFeature, now: Date): boolean {
  if (hasFullAccess(document.entitlement, now)) return true
  return feature === "create_order" && document.orders.length < FREE_ORDER_LIMIT
}
