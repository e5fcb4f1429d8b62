export const settings = {
  shopGroup: "دکان",
  businessProfile: "دکان کی معلومات",
  templates: "ناپ کے فارم",
  language: "زبان",
  printingGroup: "پرنٹنگ",
  printer: "پرنٹر",
  noPrinter: "جڑا نہیں",
  receiptLayout: "رسید کا ڈیزائن",
  appGroup: "ایپ",
  about: "ایپ کے بارے میں",
  profile: {
    receiptGroup: "ڈیش بورڈ اور رسید کے لیے",
    ordersGroup: "رقم، پیغام اور آرڈر",
    currency: "کرنسی کی علامت",
    currencyHint: "صرف علامت بدلے گی، رقم وہی رہے گی۔",
    callingCode: "ملک کا فون کوڈ",
    callingCodeHint: "واٹس ایپ کے لیے۔ پاکستان کا کوڈ 92 ہے۔",
    nextOrderNumber: "اگلا آرڈر نمبر",
    nextOrderNumberHint: "اپنے پرانے رجسٹر کے نمبر سے آگے چلیں۔",
    numberIssued: "آخری آرڈر {{orderNumber}} سے بڑا نمبر لکھیں",
    confirmNumber: {
      title: "نمبر {{orderNumber}} سے آگے چلیں؟",
      message:
        "اگلے آرڈر کا نمبر {{orderNumber}} ہوگا۔ وہ آرڈر لکھنے کے بعد اس سے چھوٹا نمبر نہیں رکھ سکیں گے۔",
      action: "نمبر بدلیں",
    },
    save: "معلومات محفوظ کریں",
    saved: "دکان کی معلومات محفوظ ہو گئیں",
  },
  appName: "بخیہ",
  version: "ورژن {{version}}",
  noDataCollected: {
    title: "آپ کا ریکارڈ آپ کے پاس",
    message:
      "ایپ بنانے والا کوئی ڈیٹا جمع نہیں کرتا۔ آپ کے گاہک، ناپ اور ادائیگیاں صرف اسی ڈیوائس میں رہتی ہیں۔",
  },
  licenses: "فونٹ کے لائسنس",
  licensesIntroduction:
    "بخیہ میں یہ اوپن سورس فونٹ استعمال ہوئے ہیں۔ لائسنس اصل انگریزی میں درج ہیں۔",
}
