export const orderDetail = {
  title: "آرڈر {{orderNumber}}",
  bookedOn: "آرڈر کی تاریخ {{date}}",
  markAs: {
    in_progress: "سلائی شروع کریں",
    completed: "تیار ہو گیا",
  },
  markCollected: "گاہک کو دے دیا",
  markNotCollected: "ابھی نہیں دیا",
  collectedOn: "{{date}} کو دے دیا",
  markedCollected: "آرڈر {{orderNumber}} دے دیا",
  balanceDue: "{{balance}} ابھی باقی ہیں",
  takePayment: "ابھی رقم وصول کریں",
  collectUnpaid: "دے دیں، رقم بعد میں",
  total: "کل رقم",
  balance: "بقایا",
  paidShare: "کل رقم میں سے وصول",
  repeat: "دوبارہ آرڈر",
  viewReceipt: "رسید دیکھیں اور بھیجیں",
  delete: {
    action: "آرڈر حذف کریں",
    title: "آرڈر {{orderNumber}} حذف کریں؟",
    message: "یہ آرڈر ہمیشہ کے لیے حذف ہو جائے گا۔",
    messageWithPayments_one:
      "یہ آرڈر اور اس کی {{amount}} کی {{count}} ادائیگی ہمیشہ کے لیے حذف ہو جائے گی۔",
    messageWithPayments_other:
      "یہ آرڈر اور اس کی {{amount}} کی {{count}} ادائیگیاں ہمیشہ کے لیے حذف ہو جائیں گی۔",
    done: "آرڈر حذف ہو گیا",
  },
  missing: {
    title: "یہ آرڈر حذف ہو چکا ہے",
    message: "یہ اب آپ کے رجسٹر میں نہیں ہے۔",
  },
}
