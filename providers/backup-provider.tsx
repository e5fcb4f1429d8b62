// SCAFFOLD
import type { PropsWithChildren } from "react"

export function BackupProvider({ children }: PropsWithChildren) {
  return children
}
