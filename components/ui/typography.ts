import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { NotoNastaliqUrdu_700Bold } from "@expo-google-fonts/noto-nastaliq-urdu/700Bold"
import { RobotoMono_400Regular } from "@expo-google-fonts/roboto-mono/400Regular"
import { RobotoMono_700Bold } from "@expo-google-fonts/roboto-mono/700Bold"
import { Vazirmatn_400Regular } from "@expo-google-fonts/vazirmatn/400Regular"
import { Vazirmatn_500Medium } from "@expo-google-fonts/vazirmatn/500Medium"
import { Vazirmatn_600SemiBold } from "@expo-google-fonts/vazirmatn/600SemiBold"
import { Vazirmatn_700Bold } from "@expo-google-fonts/vazirmatn/700Bold"
import { NO_BREAK_SPACE } from "@/lib/text"

// One family per weight: Android falls back to the system font if `fontWeight` is set.
export const FONT_ASSETS = {
  "Inter-regular": Inter_400Regular,
  "Inter-medium": Inter_500Medium,
  "Inter-semibold": Inter_600SemiBold,
  "Inter-bold": Inter_700Bold,
  "Vazirmatn-regular": Vazirmatn_400Regular,
  "Vazirmatn-medium": Vazirmatn_500Medium,
  "Vazirmatn-semibold": Vazirmatn_600SemiBold,
  "Vazirmatn-bold": Vazirmatn_700Bold,
  "Nastaliq-bold": NotoNastaliqUrdu_700Bold,
  "RobotoMono-regular": RobotoMono_400Regular,
  "RobotoMono-bold": RobotoMono_700Bold,
}

export const MAX_FONT_SCALE = 2
const MAX_TITLE_FONT_SCALE = 1.3

const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 38, weight: "bold", letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, weight: "bold", letterSpacing: -0.4 },
  subtitle: { fontSize: 22, lineHeight: 28, weight: "bold", letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, weight: "semibold", letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, weight: "regular", letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 20, weight: "regular", letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, weight: "medium", letterSpacing: 0 },
} as const

// A phone clips glyphs outside the line box, so these are at least each font's own line box.
const VAZIRMATN_LINE_HEIGHT_EM = 1.6
const NASTALIQ_LINE_HEIGHT_EM = 2.5
const NASTALIQ_FONT_SIZE = 22
// An initial gaf extends this far beyond the start of the line.
const NASTALIQ_OVERHANG = Math.ceil(NASTALIQ_FONT_SIZE * 0.6)
const MIN_URDU_FONT_SIZE = 13

export type TextVariant = keyof typeof TEXT_VARIANTS
export type TextWeight = "regular" | "medium" | "semibold" | "bold"

type FontStyle = {
  fontFamily: keyof typeof FONT_ASSETS
  fontSize: number
  lineHeight: number
  letterSpacing?: number
}

/** For a full-width text box. The negative margin keeps the padded text on the gutter. */
export const NASTALIQ_TITLE_STYLE = {
  fontFamily: "Nastaliq-bold",
  fontSize: NASTALIQ_FONT_SIZE,
  lineHeight: NASTALIQ_FONT_SIZE * NASTALIQ_LINE_HEIGHT_EM,
  paddingHorizontal: NASTALIQ_OVERHANG,
  marginHorizontal: -NASTALIQ_OVERHANG,
}

/** Titles are already large, and would break inside a word at the full scale. */
export function getMaxFontScale(variant: TextVariant): number {
  return variant === "display" || variant === "title" ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
}

/** Indents `title` by the overhang of an initial kaf or gaf. Android clips text at its padding. */
export function indentNastaliqTitle(title: string): string {
  return /^[کگ]/.test(title) ? NO_BREAK_SPACE.repeat(4) + title : title
}

export function getFontStyle(
  variant: TextVariant,
  isUrdu: boolean,
  weightOverride?: TextWeight,
): FontStyle {
  const { weight: defaultWeight, ...metrics } = TEXT_VARIANTS[variant]
  const weight = weightOverride ?? defaultWeight
  if (!isUrdu) return { ...metrics, fontFamily: `Inter-${weight}` }

  const fontSize = Math.max(metrics.fontSize, MIN_URDU_FONT_SIZE)
  const lineHeight = Math.ceil(fontSize * VAZIRMATN_LINE_HEIGHT_EM)
  return { fontFamily: `Vazirmatn-${weight}`, fontSize, lineHeight }
}
