export const tabs = {
  Dashboard: "Dashboard",
  Orders: "Orders",
  Customers: "Customers",
  Statistics: "Statistics",
  Settings: "Settings",
  ordersWithOverdue: "Orders, {{overdueCount}} overdue",
}
