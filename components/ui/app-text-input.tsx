import { createContext, useContext, type Ref } from "react"
import { Platform, TextInput, type TextInputProps } from "react-native"
import { hasArabicScript } from "@/lib/text"
import { useLanguage } from "@/providers/language-provider"
import { useServices } from "@/providers/services-provider"
import { useColors } from "@/providers/theme-provider"
import { getFontStyle, getMaxFontScale, type TextVariant, type TextWeight } from "./typography"

// Keeps `40½` and `0300 1234567` in order in Urdu. Android reads the first property, iOS the second.
const NUMERIC_DIRECTION_STYLE = { direction: "ltr", writingDirection: "ltr" } as const

/** True inside a `Sheet`, which follows the keyboard only for its own text input component. */
export const IsInSheetContext = createContext(false)

export type AppTextInputProps = Omit<TextInputProps, "style" | "className"> & {
  ref?: Ref<TextInput>
  variant?: TextVariant
  weight?: TextWeight
  align?: "start" | "center" | "end"
}

/** A borderless text input in the app's fonts. It fills the row that contains it. */
export function AppTextInput({
  variant = "body",
  weight,
  align = "start",
  ...inputProps
}: AppTextInputProps) {
  const colors = useColors()
  const language = useLanguage()
  const { controls, layoutDirection } = useServices()
  const Input = useContext(IsInSheetContext) ? controls.SheetTextInput : TextInput

  const isUrdu = language === "ur" || hasArabicScript(inputProps.value ?? "")
  const { fontFamily, fontSize } = getFontStyle(variant, isUrdu, weight)
  // Unlike on Text, `textAlign` is a physical side on TextInput.
  const physicalSides = layoutDirection.isRtl
    ? ({ start: "right", end: "left" } as const)
    : ({ start: "left", end: "right" } as const)
  const isNumeric = inputProps.keyboardType?.endsWith("-pad")

  return (
    <Input
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors["foreground-muted"]}
      // Android takes this color from its theme, and would draw this one opaque.
      selectionColor={Platform.select({ ios: colors.primary })}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      style={{
        flex: 1,
        alignSelf: "stretch",
        minWidth: 0,
        paddingHorizontal: 0,
        paddingVertical: inputProps.multiline ? 12 : 8,
        color: colors.foreground,
        fontFamily,
        fontSize,
        textAlign: align === "center" ? align : physicalSides[align],
        ...(isNumeric && NUMERIC_DIRECTION_STYLE),
      }}
      {...inputProps}
    />
  )
}
