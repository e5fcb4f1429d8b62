export const payments = {
  add: "رقم وصول کریں",
  edit: "ادائیگی تبدیل کریں",
  balance: "بقایا {{amount}}",
  balanceBefore: "اس ادائیگی کے بغیر بقایا: {{amount}}",
  amount: "رقم",
  fullBalance: "پورا بقایا",
  method: {
    cash: "نقد",
    bank: "بینک ٹرانسفر",
    card: "کارڈ",
    other: "دیگر",
  },
  date: "ادائیگی کی تاریخ",
  note: "نوٹ (اختیاری)",
  save: "ادائیگی محفوظ کریں",
  saved: "ادائیگی محفوظ ہو گئی",
  refusal: {
    exceeds_balance: "رقم بقایا سے زیادہ ہے",
    future_date: "آج کی یا اس سے پہلے کی تاریخ چنیں",
    not_found: "یہ آرڈر حذف ہو چکا ہے",
  },
  delete: {
    action: "ادائیگی حذف کریں",
    title: "یہ ادائیگی حذف کریں؟",
    message: "{{amount}} دوبارہ بقایا میں شامل ہو جائیں گے۔",
    done: "ادائیگی حذف ہو گئی",
  },
}
