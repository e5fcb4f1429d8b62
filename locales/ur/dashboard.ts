export const dashboard = {
  searchOrders: "آرڈر تلاش کریں",
  outstanding: "کل بقایا",
  followUps_one: "{{count}} گاہک سے وصولی باقی ہے",
  followUps_other: "{{count}} گاہکوں سے وصولی باقی ہے",
  nothingOwed: "کسی کے ذمے کچھ باقی نہیں",
  dueThisWeek: "اگلے 7 دن کے آرڈر",
  seeAll: "سب {{orderCount}} دیکھیں",
  dueCount: "{{date}}: {{orderCount}} آرڈر",
  nothingDue: "اس ہفتے کوئی آرڈر نہیں دینا",
  recentPayments: "حالیہ ادائیگیاں",
  noPayments: "وصول شدہ رقم یہاں نظر آئے گی",
  startTitle: "پہلا آرڈر لکھیں",
  startMessage:
    "”نیا آرڈر“ دبائیں، گاہک شامل کریں اور کپڑے چنیں۔ ڈیلیوری کی تاریخیں اور ادائیگیاں یہاں نظر آئیں گی۔",
}
