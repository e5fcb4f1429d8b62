import { FadeIn } from "react-native-reanimated"

// Reanimated skips its animations when the system's Reduce Motion setting is on.
export const MOTION_DURATION_MS = 200
export const FADE_IN = FadeIn.duration(MOTION_DURATION_MS)
