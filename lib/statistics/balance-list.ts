import { selectBalances, type CustomerBalance } from "../balances"
import { compareStrings } from "../collections"
import type { CalendarDate } from "../dates"
import type { Customer, ShopDocument } from "../schema"
import { selectCustomer } from "../selectors"

export const BALANCE_SORTS = ["largest", "oldest"] as const

export type BalanceSort = (typeof BALANCE_SORTS)[number]

export type BalanceEntry = CustomerBalance & {
  customer: Customer
  /** The earliest due date of `unpaidOrders`. */
  dueDate: CalendarDate
}

const COMPARATORS: Record<BalanceSort, (first: BalanceEntry, second: BalanceEntry) => number> = {
  largest: (first, second) => second.amount - first.amount,
  oldest: (first, second) => compareStrings(first.dueDate, second.dueDate),
}

/** Returns an entry for every customer who owes money. */
export function listBalanceEntries(document: ShopDocument, sort: BalanceSort): BalanceEntry[] {
  const entries: BalanceEntry[] = []
  for (const balance of selectBalances(document).byCustomerId.values()) {
    const customer = selectCustomer(document, balance.customerId)
    const dueDate = balance.unpaidOrders
      .map((order) => order.dueDate)
      .reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate))
    if (customer) entries.push({ ...balance, customer, dueDate })
  }
  return entries.sort(COMPARATORS[sort])
}
