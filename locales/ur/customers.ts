export const customers = {
  add: "گاہک شامل کریں",
  searchPlaceholder: "نام یا فون",
  total_one: "{{count}} گاہک",
  total_other: "{{count}} گاہک",
  balanceOwed: "کل بقایا",
  nothingOwed: "کوئی بقایا نہیں",
  sendReminder: "یاد دہانی بھیجیں",
  orderHistory: "آرڈرز",
  orderBalance: "بقایا {{balance}}",
  noOrders: "ابھی کوئی آرڈر نہیں۔ پہلا آرڈر یہاں نظر آئے گا۔",
  empty: {
    title: "ابھی کوئی گاہک نہیں",
    message: "ہر گاہک کا فون نمبر، ناپ اور آرڈر ایک جگہ رکھیں۔",
  },
  noResults: {
    title: "کوئی گاہک نہیں ملا",
    message: "کوئی نام یا فون نمبر ”{{query}}“ سے نہیں ملتا۔",
    action: "سب گاہک دکھائیں",
  },
  noSelection: {
    title: "گاہک منتخب کریں",
    message: "ان کے ناپ، آرڈر اور بقایا یہاں کھلیں گے۔",
  },
  missing: {
    title: "گاہک نہیں ملا",
    message: "یہ گاہک حذف ہو چکا ہے۔",
  },
  delete: {
    action: "گاہک حذف کریں",
    title: "کیا {{name}} کو حذف کر دیں؟",
    message: "ان کا فون نمبر اور نوٹ حذف ہو جائیں گے اور واپس نہیں آ سکیں گے۔",
    messageWithSets_one: "ان کا ناپ بھی حذف ہو جائے گا اور واپس نہیں آ سکے گا۔",
    messageWithSets_other: "ان کے {{count}} ناپ بھی حذف ہو جائیں گے اور واپس نہیں آ سکیں گے۔",
    done: "گاہک حذف ہو گیا",
  },
  deleteBlocked: {
    title: "یہ گاہک حذف نہیں ہو سکتا",
    message_one: "{{name}} کا {{count}} آرڈر ہے: {{orderNumbers}}۔ پہلے اسے حذف کریں۔",
    message_other: "{{name}} کے {{count}} آرڈر ہیں: {{orderNumbers}}۔ پہلے انہیں حذف کریں۔",
    moreOrders: "اور {{orderCount}} مزید",
  },
}
