import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { useConnectionStore, usePrintStore } from "@/providers/print-provider"
import { isBluetoothFailure } from "@/store/printer-connection-store"
import { usePrint } from "./use-print"

const TEST_PAGE_REQUEST: PrintRequest = { kind: "test_page" }

export function ScanButton() {
  const { t } = useTranslation()
  const scanStatus = useConnectionStore((state) => state.scanStatus)
  const failure = useConnectionStore((state) => state.failure)
  const isPairing = useConnectionStore((state) => state.pairingDeviceId !== null)
  const scanForPrinters = useConnectionStore((state) => state.scanForPrinters)

  return (
    <Button
      label={t(scanStatus === "finished" ? "printer.scan.again" : "printer.scan.start")}
      icon="search-outline"
      isBusy={scanStatus === "scanning" && !isPairing}
      isDisabled={isPairing || isBluetoothFailure(failure)}
      onPress={scanForPrinters}
    />
  )
}

/** Prints the waiting receipt or slip and leaves Printer setup. Otherwise prints a test page. */
export function SetupPrintButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isLocked, requestPrint } = usePrint()
  const request = usePrintStore((state) => state.requests[0] ?? TEST_PAGE_REQUEST)
  const isPrinting = usePrintStore((state) => state.progress !== null)
  const hasFailure = useConnectionStore((state) => state.failure !== null)

  function handlePress() {
    // The screen is no longer focused on the second tap of a double tap.
    if (request.kind !== "test_page" && navigation.isFocused()) navigation.goBack()
    requestPrint(request)
  }

  return (
    <Button
      label={t(`printer.print.${request.kind}`)}
      icon="print-outline"
      isBusy={isPrinting}
      isDisabled={hasFailure}
      isLocked={isLocked}
      onPress={handlePress}
    />
  )
}
