import { clsx } from "clsx"
import { Text, type TextProps } from "react-native"
import { hasArabicScript } from "@/lib/text"
import { useLanguage } from "@/providers/language-provider"
import { useColors, type ColorToken } from "@/providers/theme-provider"
import {
  getFontStyle,
  getMaxFontScale,
  indentNastaliqTitle,
  NASTALIQ_TITLE_STYLE,
  type TextVariant,
  type TextWeight,
} from "./typography"

// On a native Text, "left" and "right" mean the start and end of the layout direction.
const ALIGN_CLASSES = { start: "text-left", center: "text-center", end: "text-right" }

type AppTextProps = TextProps & {
  variant?: TextVariant
  weight?: TextWeight
  color?: ColorToken
  align?: keyof typeof ALIGN_CLASSES
}

/** Chooses the font, size and line height for the language and for the script of `children`. */
export function AppText({
  variant = "body",
  weight,
  color = "foreground",
  align = "start",
  className,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors()
  const language = useLanguage()
  const hasUrduText = typeof children === "string" && hasArabicScript(children)
  const isNastaliq = hasUrduText && variant === "title"
  const fontStyle = isNastaliq
    ? NASTALIQ_TITLE_STYLE
    : getFontStyle(variant, language === "ur" || hasUrduText, weight)

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      className={clsx(ALIGN_CLASSES[align], className)}
      style={[fontStyle, { color: colors[color] }, style]}
      {...textProps}
    >
      {isNastaliq ? indentNastaliqTitle(children) : children}
    </Text>
  )
}
