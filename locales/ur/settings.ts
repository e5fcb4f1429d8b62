export const settings = {
  shopGroup: "دکان",
  businessProfile: "دکان کی معلومات",
  templates: "ناپ کے فارم",
  language: "زبان",
  printingGroup: "پرنٹنگ",
  printer: "پرنٹر",
  noPrinter: "لگا نہیں",
  receiptLayout: "رسید کا ڈیزائن",
  appGroup: "ایپ",
  about: "ایپ کے بارے میں",
}
