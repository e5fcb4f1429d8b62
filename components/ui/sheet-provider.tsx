import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"
import {
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from "react"
import { View } from "react-native"
import { createRequiredContext } from "@/providers/create-required-context"

const [SheetCountContext, useSetSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>("SheetProvider")

/** Hosts every `Sheet`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0)
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  )
}

/** Counts the calling sheet as open while it is mounted. */
export function useRegisterSheet(): void {
  const setSheetCount = useSetSheetCount()
  useEffect(() => {
    setSheetCount((count) => count + 1)
    return () => setSheetCount((count) => count - 1)
  }, [setSheetCount])
}
