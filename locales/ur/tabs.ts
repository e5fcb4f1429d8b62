export const tabs = {
  Dashboard: "ڈیش بورڈ",
  Orders: "آرڈرز",
  Customers: "گاہک",
  Statistics: "حساب",
  Settings: "سیٹنگز",
  ordersWithOverdue: "آرڈرز: {{overdueCount}} میں تاخیر",
}
