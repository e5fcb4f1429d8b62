import type { Language } from "./schema"
import { hasArabicScript } from "./text"

const FIRST_STRONG_ISOLATE = "\u2068"
const POP_DIRECTIONAL_ISOLATE = "\u2069"
const RIGHT_TO_LEFT_MARK = "\u200F"
const LEADING_ISOLATE_PATTERN = /^”?\u2068/

export function isRtlLanguage(language: Language): boolean {
  return language === "ur"
}

export function getLanguageForDirection(isRtl: boolean): Language {
  return isRtl ? "ur" : "en"
}

/**
 * Wraps `text` in a bidirectional isolate if it can meet text of the opposite direction. Without
 * one, the digit groups of a phone number swap inside an Urdu sentence. Text with no letters is
 * laid out left to right.
 */
export function isolateText(text: string, language: Language): string {
  if (!isRtlLanguage(language) && !hasArabicScript(text)) return text
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
}

/** Makes an Urdu `text` that starts with an isolated value a right-to-left paragraph. */
export function markParagraphDirection(text: string, language: Language): string {
  const needsMark = isRtlLanguage(language) && LEADING_ISOLATE_PATTERN.test(text)
  return needsMark ? RIGHT_TO_LEFT_MARK + text : text
}

/** Joins `parts` in the reading direction of `language`, whichever script each part is in. */
export function joinIsolatedParts(
  parts: readonly string[],
  separator: string,
  language: Language,
): string {
  const text = parts.map((part) => isolateText(part, language)).join(separator)
  return markParagraphDirection(text, language)
}
