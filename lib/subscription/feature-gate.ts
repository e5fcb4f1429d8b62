import type { ShopDocument } from "../schema"
import { hasFullAccess } from "./entitlement"

export const FREE_ORDER_LIMIT = 15
const FREE_ORDER_WARNING_THRESHOLD = 12

export type GatedFeature = "create_order" | "custom_template" | "print"

export function countRemainingFreeOrders(orderCount: number): number {
  return Math.max(0, FREE_ORDER_LIMIT - orderCount)
}

export function isNearFreeOrderLimit(orderCount: number): boolean {
  return orderCount >= FREE_ORDER_WARNING_THRESHOLD
}

export function isAvailableOnFreePlan(document: ShopDocument, feature: GatedFeature): boolean {
  return feature === "create_order" && document.orders.length < FREE_ORDER_LIMIT
}

export function canUseFeature(document: ShopDocument, feature: GatedFeature, now: Date): boolean {
  return hasFullAccess(document.entitlement, now) || isAvailableOnFreePlan(document, feature)
}
