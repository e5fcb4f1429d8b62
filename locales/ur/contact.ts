export const contact = {
  call: "{{name}} کو کال کریں",
  message: "{{name}} کو پیغام",
  whatsApp: "واٹس ایپ",
  sms: "ایس ایم ایس",
  editHint: "بھیجنے سے پہلے آپ اسے بدل سکتے ہیں۔",
  noApp: "اس ڈیوائس میں اس کے لیے کوئی ایپ نہیں",
  greeting: {
    label: "سلام",
    text: "السلام علیکم {{name}}،",
  },
  booked: {
    label: "آرڈر لکھ لیا",
    text: "آپ کا آرڈر نمبر {{orderNumber}} لکھ لیا ہے۔ ڈیلیوری {{date}}، بقایا {{balance}}۔",
  },
  ready: {
    label: "کپڑے تیار ہیں",
    text: "آپ کے کپڑے تیار ہیں۔ آرڈر نمبر {{orderNumber}}، بقایا {{balance}}۔",
  },
  reminder: {
    label: "بقایا کی یاد دہانی",
    text_one: "آرڈر نمبر {{orderNumbers}} کے {{balance}} باقی ہیں۔ سہولت سے ادا کر دیجیے۔ شکریہ۔",
    text_other: "آرڈر نمبر {{orderNumbers}} کے {{balance}} باقی ہیں۔ سہولت سے ادا کر دیجیے۔ شکریہ۔",
  },
}
