// SCAFFOLD
import type { PropsWithChildren } from "react"

export function PrintProvider({ children }: PropsWithChildren) {
  return children
}
