import { createCallUrl, createSmsUrl, createWhatsAppUrl } from "./contact-urls"

it("links WhatsApp to the international number", () => {
  expect(createWhatsAppUrl("03001234567", "92", "Hi")).toBe("https://wa.me/923001234567?text=Hi")
})

it.each(["A&B #1?", "100% + tax=0", "السلام علیکم\nعلی"])(
  "keeps %j whole in a WhatsApp link",
  (text) => {
    const [, encodedText] = createWhatsAppUrl("03001234567", "92", text).split(/\?text=|[&#+]/)

    expect(decodeURIComponent(encodedText)).toBe(text)
  },
)

it("removes bidirectional isolates from a message", () => {
  expect(createSmsUrl("03001234567", "92", "\u2068Ali\u2069", "android")).toBe(
    "sms:03001234567?body=Ali",
  )
})

it("uses the iOS separator before an SMS body", () => {
  expect(createSmsUrl("03001234567", "92", "A&B", "ios")).toBe("sms:03001234567&body=A%26B")
})

it.each([
  ["3001234567", "tel:03001234567"],
  ["923001234567", "tel:03001234567"],
  ["+9203001234567", "tel:+923001234567"],
  ["1234567", "tel:1234567"],
])("dials %s as it is displayed", (phone, expectedUrl) => {
  expect(createCallUrl(phone, "92")).toBe(expectedUrl)
})
