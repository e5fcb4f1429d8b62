// SCAFFOLD
import type { PropsWithChildren } from "react"

export function SubscriptionProvider({ children }: PropsWithChildren) {
  return children
}
