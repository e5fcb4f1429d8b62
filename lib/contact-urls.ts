import { toInternationalDigits } from "./phone"
import { normalizeMultilineText } from "./text"

// Bidirectional isolates are removed, because basic phones draw them as boxes.
function encodeMessage(text: string): string {
  return encodeURIComponent(normalizeMultilineText(text))
}

export function createCallUrl(phone: string): string {
  return `tel:${phone}`
}

export function createWhatsAppUrl(phone: string, callingCode: string, text: string): string {
  return `https://wa.me/${toInternationalDigits(phone, callingCode)}?text=${encodeMessage(text)}`
}

export function createSmsUrl(phone: string, text: string, platform: string): string {
  const bodySeparator = platform === "ios" ? "&" : "?"
  return `sms:${phone}${bodySeparator}body=${encodeMessage(text)}`
}
