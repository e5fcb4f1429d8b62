export const dashboard = {
  searchOrders: "Search orders",
  outstanding: "Outstanding balance",
  followUps_one: "{{count}} customer to follow up",
  followUps_other: "{{count}} customers to follow up",
  nothingOwed: "Nobody owes you anything",
  dueThisWeek: "Due in the next 7 days",
  seeAll: "See all {{orderCount}}",
  dueCount: "{{date}}: {{orderCount}} due",
  nothingDue: "Nothing is due in the next 7 days",
  recentPayments: "Recent payments",
  noPayments: "Payments you take will appear here",
  startTitle: "Book your first order",
  startMessage:
    "Tap New order, add the customer and choose the garments. Due dates and payments will show here.",
}
