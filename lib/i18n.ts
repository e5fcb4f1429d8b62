import { createInstance, type i18n } from "i18next"
import { en } from "@/locales/en"
import { ur } from "@/locales/ur"
import { isolateText, markParagraphDirection } from "./bidi"
import type { Language } from "./schema"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

/** Returns a ready i18next instance for `language` that isolates every interpolated value. */
export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, ur: { translation: ur } },
    initAsync: false,
    postProcess: "paragraphDirection",
    interpolation: { escapeValue: true, escape: (value) => isolateText(String(value), language) },
  })
  instance.use({
    type: "postProcessor",
    name: "paragraphDirection",
    process: (text: string) => markParagraphDirection(text, language),
  })
  void instance.init()
  return instance
}
