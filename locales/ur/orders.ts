export const orders = {
  newOrder: "نیا آرڈر",
  searchPlaceholder: "نام، فون یا آرڈر نمبر",
  status: {
    pending: "کام باقی",
    in_progress: "سلائی جاری",
    completed: "تیار",
    overdue: "تاخیر",
  },
  all: "سب",
  dueFilter: {
    today: "آج",
    week: "اس ہفتے",
    overdue: "تاخیر",
    to_collect: "دینا باقی",
  },
  sort: {
    due_date: "ڈیلیوری کی تاریخ",
    newest: "نئے پہلے",
  },
  sortedBy: "ترتیب: {{sort}}",
  balance: "بقایا",
  paid: "ادا شدہ",
  dueToday: "آج دینا ہے",
  dueOn: "ڈیلیوری {{date}}",
  daysLate_one: "{{count}} دن اوپر",
  daysLate_other: "{{count}} دن اوپر",
  collected: "دے دیا",
  setStatus: {
    in_progress: "شروع کریں",
    completed: "تیار ہو گیا",
  },
  statusChanged: "آرڈر {{orderNumber}}: {{status}}",
  empty: {
    title: "ابھی کوئی آرڈر نہیں",
    message: "پہلا آرڈر لکھیں اور دیکھیں کہ کیا دینا ہے اور کس سے رقم لینی ہے۔",
    action: "آرڈر بنائیں",
  },
  noResults: {
    title: "کوئی آرڈر نہیں ملا",
    message: "{{criteria}} سے ملتا کوئی آرڈر نہیں۔",
    action: "سب آرڈر دکھائیں",
  },
  noSelection: {
    title: "آرڈر منتخب کریں",
    message: "اس کے کپڑے، ادائیگیاں اور ناپ یہاں کھلیں گے۔",
  },
}
