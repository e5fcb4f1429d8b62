import { useWindowDimensions } from "react-native"
import { MAX_FONT_SCALE } from "./typography"

/** Returns the factor by which the system's text size setting enlarges body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
}
