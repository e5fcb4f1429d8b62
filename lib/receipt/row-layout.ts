import {
  isPrintableAscii,
  removeControlCharacters,
  simplifyTypography,
  wrapWords,
} from "./printable-text"

/** `large` is bold at double width and height. */
export type Emphasis = "regular" | "bold" | "large"

/** One statement on a receipt, before it is fitted to the paper. */
export type ReceiptRow = {
  text: string
  /** An amount or date at the opposite margin. */
  value?: string
  emphasis?: Emphasis
  isCentered?: boolean
  indentColumns?: number
}

export type TextLine = {
  /**
   * `ascii` is one line in the printer's font. `bitmap` has characters that the font lacks, so the
   * phone draws and wraps it.
   */
  kind: "ascii" | "bitmap"
  text: string
  value: string
  emphasis: Emphasis
  /** The physical position of `text`. `value` is on the other side. */
  align: "left" | "center" | "right"
  indentColumns: number
}

export function getLineLength(emphasis: Emphasis, columnCount: number): number {
  return emphasis === "large" ? columnCount / 2 : columnCount
}

/** Wraps `line`. Its value shares the last line if it fits whole, and otherwise goes below it. */
function wrapAsciiLine(line: TextLine, columnCount: number): TextLine[] {
  const lineLength = getLineLength(line.emphasis, columnCount) - line.indentColumns
  const texts = wrapWords(line.text, lineLength)
  const lastText = texts.at(-1) ?? ""
  const textLines = texts.map((text) => ({ ...line, text, value: "" }))

  if (line.value === "") return textLines
  if (lastText.length + line.value.length < lineLength) {
    return [...textLines.slice(0, -1), { ...line, text: lastText }]
  }
  const values = wrapWords(line.value, lineLength)
  return [...textLines, ...values.map((value) => ({ ...line, text: "", value }))]
}

/** Fits `row` to `columnCount`, from the right margin if `isMirrored`. */
export function layOutRow(row: ReceiptRow, columnCount: number, isMirrored: boolean): TextLine[] {
  const startSide = isMirrored ? "right" : "left"
  const line: TextLine = {
    kind: "bitmap",
    text: removeControlCharacters(row.text),
    value: removeControlCharacters(row.value ?? ""),
    emphasis: row.emphasis ?? "regular",
    align: row.isCentered ? "center" : startSide,
    indentColumns: row.indentColumns ?? 0,
  }
  const text = simplifyTypography(line.text)
  const value = simplifyTypography(line.value)

  // Code pages differ between vendors, so only ASCII is sent as text.
  if (!isPrintableAscii(text + value)) return [line]
  return wrapAsciiLine({ ...line, kind: "ascii", text, value }, columnCount)
}
