export const balances = {
  title: "Balances",
  sort: {
    largest: "Largest first",
    oldest: "Oldest first",
  },
  dueDaysAgo_one: "Due {{count}} day ago",
  dueDaysAgo_other: "Due {{count}} days ago",
  oldestDueDaysAgo_one: "Oldest due {{count}} day ago",
  oldestDueDaysAgo_other: "Oldest due {{count}} days ago",
  dueInDays_one: "Due in {{count}} day",
  dueInDays_other: "Due in {{count}} days",
  empty: {
    title: "All paid up",
    message: "Customers who still owe you will be listed here, ready for a call or a reminder.",
    action: "View orders",
  },
}
