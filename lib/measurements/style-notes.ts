/** Style options by group. Each is a term that is translated before it is added to the notes. */
export const STYLE_GROUPS = [
  {
    group: "collar",
    styles: ["Shirt collar", "Ban collar", "Half ban", "Round ban", "Round neck", "V neck"],
  },
  {
    group: "cuff",
    styles: ["Round cuff", "Square cuff", "Cut-corner cuff", "Double cuff", "No cuff"],
  },
  { group: "daman", styles: ["Round daman", "Square daman"] },
  {
    group: "pockets",
    styles: ["Front pocket", "One side pocket", "Two side pockets", "Shalwar pocket"],
  },
] as const

// A phrase and the commas, line breaks and spaces that follow it.
const PHRASE_PATTERN = /([^,،\n]+)[,،\s]*/g
const TRAILING_SEPARATORS = /[,،\s]+$/

function isSamePhrase(phrase: string, style: string): boolean {
  return phrase.trim().toLowerCase() === style.toLowerCase()
}

/** Returns true if `style` is a whole phrase of `notes`, so "No round cuff" lacks "Round cuff". */
export function hasStyle(notes: string, style: string): boolean {
  return notes.split(/[,،\n]/).some((phrase) => isSamePhrase(phrase, style))
}

/** Removes `style` from `notes` if it is there. Otherwise appends it after `separator`. */
export function toggleStyle(notes: string, style: string, separator: string): string {
  if (hasStyle(notes, style)) {
    return notes
      .replace(PHRASE_PATTERN, (match, phrase) => (isSamePhrase(phrase, style) ? "" : match))
      .replace(TRAILING_SEPARATORS, "")
  }
  const trimmedNotes = notes.replace(TRAILING_SEPARATORS, "")
  return trimmedNotes === "" ? style : trimmedNotes + separator + style
}
