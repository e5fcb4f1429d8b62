import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"
import { Illustration, type IllustrationPaths } from "./illustration"

/** A magnifying glass over a shirt button, for a search or filter with no results. */
export const NO_RESULTS_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M101 110l9-9 24 24a6.4 6.4 0 0 1-9 9z",
    "M76 36a40 40 0 1 0 0 80 40 40 0 0 0 0-80z",
    "M76 58a18 18 0 1 0 0 36 18 18 0 0 0 0-36z",
  ],
  lines: "M70.5 71h1M80.5 71h1M70.5 81h1M80.5 81h1",
  stitches: "M76 47a29 29 0 1 0 0 58 29 29 0 0 0 0-58",
}

type EmptyStateProps = PropsWithChildren<{
  illustration: IllustrationPaths
  title: string
  message: string
  /** For use inside a card or a sheet, or above the keyboard. */
  isCompact?: boolean
}>

/** An illustration, a title and one sentence, with the action in `children`. */
export function EmptyState({ illustration, title, message, isCompact, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[340px] grow justify-center gap-4 self-center px-6 py-6">
      <View className="items-center">
        <Illustration paths={illustration} size={isCompact ? 104 : undefined} />
      </View>
      <View className="gap-2">
        <AppText role="heading" variant={isCompact ? "heading" : "subtitle"} align="center">
          {title}
        </AppText>
        <AppText variant={isCompact ? "label" : "body"} color="foreground-muted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  )
}
