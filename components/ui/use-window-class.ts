import { useWindowDimensions } from "react-native"

const RAIL_MIN_WIDTH = 768
// A phone in landscape is wide enough for the rail but too short for its five tabs.
const RAIL_MIN_HEIGHT = 480
const TWO_PANE_MIN_WIDTH = 1024

type WindowClass = {
  /** The tabs are a side rail. */
  hasRail: boolean
  /** Lists show their detail beside them, and summaries use two columns. */
  hasTwoPanes: boolean
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions()
  return {
    hasRail: width >= RAIL_MIN_WIDTH && height >= RAIL_MIN_HEIGHT,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
  }
}
