import { toDialString, toInternationalDigits } from "./phone"
import { NO_BREAK_SPACE, normalizeMultilineText } from "./text"

// Basic phones draw bidirectional isolates as boxes, and a no-break space halves an SMS's capacity.
function encodeMessage(text: string): string {
  return encodeURIComponent(normalizeMultilineText(text).replaceAll(NO_BREAK_SPACE, " "))
}

export function createCallUrl(phone: string, callingCode: string): string {
  return `tel:${toDialString(phone, callingCode)}`
}

export function createWhatsAppUrl(phone: string, callingCode: string, text: string): string {
  return `https://wa.me/${toInternationalDigits(phone, callingCode)}?text=${encodeMessage(text)}`
}

export function createSmsUrl(
  phone: string,
  callingCode: string,
  text: string,
  platform: string,
): string {
  const bodySeparator = platform === "ios" ? "&" : "?"
  return `sms:${toDialString(phone, callingCode)}${bodySeparator}body=${encodeMessage(text)}`
}
