export const customerForm = {
  newTitle: "نیا گاہک",
  editTitle: "گاہک کی معلومات تبدیل کریں",
  name: "نام",
  phone: "فون نمبر",
  notes: "نوٹ (اختیاری)",
  duplicatePhone: "یہ نمبر {{names}} کا بھی ہے۔ آپ پھر بھی محفوظ کر سکتے ہیں۔",
  save: "گاہک محفوظ کریں",
  saved: "گاہک محفوظ ہو گیا",
}
