import { FORMAT_CHARACTERS } from "../text"

const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu
const PRINTABLE_ASCII = /^[ -~]*$/
const DIGIT_BEFORE_FRACTION = /\d(?=[¼-¾⅐-⅞])/g
const FRACTIONS = /[¼-¾⅐-⅞]/g

export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII.test(text)
}

/** Replaces each run of whitespace and control characters, which start commands, with a space. */
export function removeControlCharacters(text: string): string {
  return text.replace(WHITESPACE_AND_CONTROLS, " ").trim()
}

/** Removes direction marks, and rewrites fractions and typographic punctuation in ASCII. */
export function simplifyTypography(text: string): string {
  if (isPrintableAscii(text)) return text
  return text
    .replace(FORMAT_CHARACTERS, "")
    .replace(DIGIT_BEFORE_FRACTION, "$& ")
    .replace(FRACTIONS, (fraction) => fraction.normalize("NFKD"))
    .replace(/\u2044/g, "/")
    .replace(/[‘’‚′]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[•·]/g, "*")
    .replace(/…/g, "...")
    .replace(/×/g, "x")
    .trim()
}

/** Breaks `text` at spaces into lines of `columnCount`. Only a word longer than a line is split. */
export function wrapWords(text: string, columnCount: number): string[] {
  const lines: string[] = []
  let remainder = text
  while (remainder.length > columnCount) {
    const spaceIndex = remainder.lastIndexOf(" ", columnCount)
    const breakIndex = spaceIndex > 0 ? spaceIndex : columnCount
    lines.push(remainder.slice(0, breakIndex))
    remainder = remainder.slice(breakIndex).trimStart()
  }
  return [...lines, remainder]
}
