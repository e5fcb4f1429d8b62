import { PixelRatio, Text, View, type TextStyle } from "react-native"
import { DOTS_PER_COLUMN } from "@/lib/receipt/paper"
import type { TextLine } from "@/lib/receipt/row-layout"
import { hasArabicScript } from "@/lib/text"
import { useColors } from "@/providers/theme-provider"

// Sizes are in printer dots. Roboto Mono is 0.6 em wide, so at 20 it fills one printer column.
// Amounts in a bitmap line use Vazirmatn too, because a slashed zero prints like an 8.
const FONTS = {
  ascii: {
    family: "RobotoMono",
    standard: { fontSize: 20, lineHeight: 30 },
    large: { fontSize: 40, lineHeight: 54 },
  },
  bitmap: {
    family: "Vazirmatn",
    standard: { fontSize: 24, lineHeight: 38 },
    large: { fontSize: 37, lineHeight: 58 },
  },
}
// Android rounds a font size up to a whole pixel, which would wrap a line that fills the paper.
const ROUNDING_ALLOWANCE_PX = 1.05

type ReceiptTextLineProps = {
  line: TextLine
  /** The size of one printer dot, in points. */
  dotSize: number
}

function getLineFont({ kind, emphasis }: TextLine, dotSize: number): TextStyle {
  const font = FONTS[kind]
  const { fontSize, lineHeight } = emphasis === "large" ? font.large : font.standard
  return {
    fontFamily: `${font.family}-${emphasis === "regular" ? "regular" : "bold"}`,
    fontSize: fontSize * dotSize - ROUNDING_ALLOWANCE_PX / PixelRatio.get(),
    lineHeight: lineHeight * dotSize,
    minHeight: lineHeight * dotSize,
  }
}

/** Draws `line` for the preview, the shared image and the printer's bitmaps. */
export function ReceiptTextLine({ line, dotSize }: ReceiptTextLineProps) {
  const { ink } = useColors()
  const isMirrored = line.align === "right"
  const isDecoration = /^-*$/.test(line.text + line.value)
  const columnWidth = DOTS_PER_COLUMN * dotSize

  function renderCell(text: string, textAlign: TextLine["align"]) {
    return (
      <Text
        allowFontScaling={false}
        style={{
          ...getLineFont(line, dotSize),
          flexGrow: 1,
          maxWidth: "100%",
          color: ink,
          textAlign,
          writingDirection: hasArabicScript(text) ? undefined : "ltr",
        }}
      >
        {text}
      </Text>
    )
  }

  return (
    <View
      accessible={!isDecoration}
      aria-hidden={isDecoration}
      style={{
        // `line.align` is a physical side, so the row must not follow the direction of the app.
        direction: "ltr",
        flexDirection: isMirrored ? "row-reverse" : "row",
        flexWrap: "wrap",
        columnGap: columnWidth / 2,
        [isMirrored ? "paddingRight" : "paddingLeft"]: line.indentColumns * columnWidth,
      }}
    >
      {renderCell(line.text, line.align)}
      {line.value !== "" && renderCell(line.value, isMirrored ? "left" : "right")}
    </View>
  )
}
