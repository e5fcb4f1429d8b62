export const profile = {
  shopName: "دکان کا نام",
  address: "پتہ (اختیاری)",
  phone: "فون نمبر (اختیاری)",
  logo: "لوگو (اختیاری)",
  shopLogo: "دکان کا لوگو",
  addLogo: "لوگو لگائیں",
  replaceLogo: "لوگو بدلیں",
  removeLogo: "ہٹائیں",
  logoUnreadable: "یہ تصویر کھل نہیں سکی۔ کوئی اور منتخب کریں۔",
}
