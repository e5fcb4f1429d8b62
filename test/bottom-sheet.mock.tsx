import { Portal, PortalProvider } from "@gorhom/portal"
import { useImperativeHandle, useState } from "react"

// The library's own mock is always open and renders in place. This one behaves as the real one.

export const BottomSheetModalProvider = PortalProvider

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false)
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }))
  return isPresented ? <Portal>{children}</Portal> : null
}
