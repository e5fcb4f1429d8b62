import { useNavigation } from "@react-navigation/native"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { usePrintStore } from "@/providers/print-provider"
import { useShopStoreApi } from "@/providers/shop-provider"

type PrintAction = {
  isLocked: boolean
  /** Queues `request`, by way of the Paywall and Printer setup where they are needed. */
  requestPrint: (request: PrintRequest) => void
}

export function usePrint(): PrintAction {
  const navigation = useNavigation()
  const shopStore = useShopStoreApi()
  const enqueueRequest = usePrintStore((state) => state.enqueueRequest)
  const { isLocked, runWithAccess } = useFeatureGate("print")

  function requestPrint(request: PrintRequest) {
    runWithAccess(() => {
      enqueueRequest(request)
      if (!shopStore.getState().document.printer) navigation.navigate("PrinterSetup")
    })
  }

  return { isLocked, requestPrint }
}
