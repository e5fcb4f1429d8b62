import { clsx } from "clsx"
import { View } from "react-native"

type SkeletonProps = { className: string }

/** A placeholder for loading content. `className` gives its size and radius. */
export function Skeleton({ className }: SkeletonProps) {
  return <View aria-hidden className={clsx("bg-surface-muted", className)} />
}
