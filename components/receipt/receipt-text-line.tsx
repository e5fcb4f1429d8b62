import { PixelRatio, Text, View, type TextStyle } from "react-native"
import { DOTS_PER_COLUMN } from "@/lib/receipt/paper"
import { isPrintableAscii, simplifyTypography } from "@/lib/receipt/printable-text"
import type { TextLine } from "@/lib/receipt/row-layout"
import { useColors } from "@/providers/theme-provider"

// Sizes are in printer dots. Bitmap lines have room for Vazirmatn's line box of 1.56 em.
const STANDARD_SIZES = { columnSpan: 1, urduFontSize: 23, lineHeight: { ascii: 30, bitmap: 37 } }
const LARGE_SIZES = { columnSpan: 2, urduFontSize: 36, lineHeight: { ascii: 54, bitmap: 58 } }
const MONOSPACE_ADVANCE_EM = 0.6001

type ReceiptTextLineProps = {
  line: TextLine
  /** The size of one printer dot, in points. */
  dotSize: number
}

type CellProps = ReceiptTextLineProps & { text: string; align: TextLine["align"] }

function getCellFont(text: string, { line, dotSize }: ReceiptTextLineProps): TextStyle {
  const sizes = line.emphasis === "large" ? LARGE_SIZES : STANDARD_SIZES
  const weight = line.emphasis === "regular" ? "regular" : "bold"
  const lineHeight = sizes.lineHeight[line.kind] * dotSize
  const lineBox = { lineHeight, minHeight: lineHeight }

  if (!isPrintableAscii(text)) {
    return { ...lineBox, fontFamily: `Vazirmatn-${weight}`, fontSize: sizes.urduFontSize * dotSize }
  }
  const characterWidth = sizes.columnSpan * DOTS_PER_COLUMN * dotSize
  // One pixel less, because Android rounds a font size up, which would wrap a full line.
  const fontSize = characterWidth / MONOSPACE_ADVANCE_EM - 1 / PixelRatio.get()
  return { ...lineBox, fontFamily: `RobotoMono-${weight}`, fontSize, writingDirection: "ltr" }
}

/** An ASCII cell is monospaced in a bitmap line too, so its digits match the printer's own. */
function Cell({ text, align, ...lineProps }: CellProps) {
  const { ink } = useColors()
  const simplifiedText = simplifyTypography(text)
  const displayedText = isPrintableAscii(simplifiedText) ? simplifiedText : text
  return (
    <Text
      allowFontScaling={false}
      style={{
        ...getCellFont(displayedText, lineProps),
        flexGrow: 1,
        maxWidth: "100%",
        color: ink,
        textAlign: align,
      }}
    >
      {displayedText}
    </Text>
  )
}

/** Draws `line` for the preview, the shared image and the printer's bitmaps. */
export function ReceiptTextLine(props: ReceiptTextLineProps) {
  const { text, value, align, indentColumns } = props.line
  const isMirrored = align === "right"
  const columnWidth = DOTS_PER_COLUMN * props.dotSize
  const hasWords = /[^-]/.test(text + value)

  return (
    <View
      accessible={hasWords}
      aria-hidden={!hasWords}
      style={{
        // The line names physical sides, so it must not follow the direction of the app.
        direction: "ltr",
        flexDirection: isMirrored ? "row-reverse" : "row",
        flexWrap: "wrap",
        columnGap: columnWidth / 2,
        [isMirrored ? "paddingRight" : "paddingLeft"]: indentColumns * columnWidth,
      }}
    >
      <Cell {...props} text={text} align={align} />
      {value !== "" && <Cell {...props} text={value} align={isMirrored ? "left" : "right"} />}
    </View>
  )
}
