import type { Language } from "@/lib/schema"

type DemoText = {
  shopName: string
  address: string
  footer: string
  customerNotes: string
  styleNotes: string
  firstNames: string[]
  lastNames: string[]
}

export const DEMO_TEXT: Record<Language, DemoText> = {
  en: {
    shopName: "Noor Tailors",
    address: "Shop 12, Main Bazaar, Lahore",
    footer: "Please bring this receipt",
    customerNotes: "Prefers a loose fit. Collects on Fridays.",
    styleNotes: "Ban collar, Round daman",
    firstNames:
      "Ali Sara Bilal Hamza Ayesha Usman Fatima Imran Zainab Kashif Hina Farhan Maryam Tariq Sana Junaid Rabia Naveed Asma".split(
        " ",
      ),
    lastNames:
      "Raza Malik Ahmed Qureshi Khan Sheikh Butt Chaudhry Siddiqui Mehmood Iqbal Javed Hussain Ansari Akhtar Baig Shah".split(
        " ",
      ),
  },
  ur: {
    shopName: "نور ٹیلرز",
    address: "دکان 12، مین بازار، لاہور",
    footer: "کپڑے لیتے وقت یہ رسید ساتھ لائیں۔",
    customerNotes: "کھلی فٹنگ پسند ہے۔ جمعہ کو لینے آتے ہیں۔",
    styleNotes: "بین، گول دامن",
    firstNames:
      "علی سارہ بلال حمزہ عائشہ عثمان فاطمہ عمران زینب کاشف حنا فرحان مریم طارق ثنا جنید رابعہ نوید اسما".split(
        " ",
      ),
    lastNames:
      "رضا ملک احمد قریشی خان شیخ بٹ چوہدری صدیقی محمود اقبال جاوید حسین انصاری اختر بیگ شاہ".split(
        " ",
      ),
  },
}

/** A garment is listed more than once to make it more frequent. */
export const DEMO_GARMENTS = [
  { garment: "Shalwar kameez", unitPrice: 1500 },
  { garment: "Shalwar kameez", unitPrice: 1500 },
  { garment: "Shalwar kameez", unitPrice: 1500 },
  { garment: "Ladies' suit", unitPrice: 1800 },
  { garment: "Ladies' suit", unitPrice: 2200 },
  { garment: "Kurta", unitPrice: 1200 },
  { garment: "Kurta", unitPrice: 1200 },
  { garment: "Shirt", unitPrice: 900 },
  { garment: "Trousers", unitPrice: 1100 },
  { garment: "Prince coat", unitPrice: 6500 },
]

/** In the field order of the first built-in template. */
export const DEMO_MEASUREMENTS = [40, 18, 24, 15.5, 40, 36, 23, 39, 7.5, 9.5, 9.5, 16]
