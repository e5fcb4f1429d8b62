import { addMonths, differenceInCalendarMonths } from "date-fns"
import { PLANS, type Plan } from "../schema"

export type StoreId = "app_store" | "google_play"

export type PlanPrice = {
  plan: Plan
  /** The renewal price, formatted by the store in the account's currency. */
  displayPrice: string
  /** The same price in millionths of a currency unit. */
  priceMicros: number
}

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: "bakhiya_pro_monthly",
  yearly: "bakhiya_pro_yearly",
}

const SUBSCRIPTION_LIST_URLS: Record<StoreId, string> = {
  app_store: "https://apps.apple.com/account/subscriptions",
  google_play: "https://play.google.com/store/account/subscriptions",
}

const ANDROID_PACKAGE_NAME = "app.bakhiya"
const PERIOD_MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 }

export function findPlan(productIds: readonly string[]): Plan | undefined {
  return PLANS.find((plan) => productIds.includes(PRODUCT_IDS[plan]))
}

export function findPlanPrice(prices: readonly PlanPrice[], plan: Plan): PlanPrice | undefined {
  return prices.find((price) => price.plan === plan)
}

/** Returns the first whole-period anniversary of `startedAt` that is after `now`. */
export function calculatePeriodEnd(plan: Plan, startedAt: Date, now: Date): Date {
  const periodMonths = PERIOD_MONTHS[plan]
  const elapsedPeriodCount = Math.floor(differenceInCalendarMonths(now, startedAt) / periodMonths)
  // Counted from `startedAt`, so that a start on the 31st does not drift after a short month.
  const monthCount = Math.max(1, elapsedPeriodCount) * periodMonths
  const anniversary = addMonths(startedAt, monthCount)
  return anniversary > now ? anniversary : addMonths(startedAt, monthCount + periodMonths)
}

/** Returns the yearly plan's saving over 12 monthly payments, rounded down, or 0 if it has none. */
export function calculateYearlySavingPercent(prices: readonly PlanPrice[]): number {
  const monthly = findPlanPrice(prices, "monthly")
  const yearly = findPlanPrice(prices, "yearly")
  if (!monthly || !yearly) return 0
  const monthlyTotal = monthly.priceMicros * PERIOD_MONTHS.yearly
  if (yearly.priceMicros >= monthlyTotal) return 0
  return Math.floor(((monthlyTotal - yearly.priceMicros) * 100) / monthlyTotal)
}

/** Returns the URL of the store page on which the subscription to `plan` can be cancelled. */
export function getManagementUrl(storeId: StoreId, plan: Plan | null): string {
  const listUrl = SUBSCRIPTION_LIST_URLS[storeId]
  if (storeId === "app_store" || plan === null) return listUrl
  return `${listUrl}?sku=${PRODUCT_IDS[plan]}&package=${ANDROID_PACKAGE_NAME}`
}
