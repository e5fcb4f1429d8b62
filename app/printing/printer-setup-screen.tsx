import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { PairedPrinter } from "@/components/printing/paired-printer"
import { PrinterFailureCard } from "@/components/printing/printer-failure-card"
import { PrinterSearch } from "@/components/printing/printer-search"
import { PrinterStatusCard } from "@/components/printing/printer-status-card"
import { ScanButton, SetupPrintButton } from "@/components/printing/setup-buttons"
import { useBluetoothChange } from "@/components/printing/use-bluetooth-change"
import { WaitingJobBanner } from "@/components/printing/waiting-job-banner"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { useConnectionStore, usePrintStore } from "@/providers/print-provider"
import { useShopStore } from "@/providers/shop-provider"

export function PrinterSetupScreen() {
  const { t } = useTranslation()
  const printer = useShopStore((state) => state.document.printer)
  const failure = useConnectionStore((state) => state.failure)
  const openSetup = useConnectionStore((state) => state.openSetup)
  const setSetupFocused = useConnectionStore((state) => state.setSetupFocused)
  const applyBluetoothState = useConnectionStore((state) => state.applyBluetoothState)
  const request = usePrintStore((state) => state.requests[0])
  const queueFailure = usePrintStore((state) => state.failure)
  const resumeQueue = usePrintStore((state) => state.resumeQueue)

  // A job that lacked a printer waits until the user leaves, so the paper width can be set first.
  const handleClose = useEffectEvent(() => {
    if (printer && queueFailure === "no_printer") resumeQueue()
  })

  useEffect(() => {
    void openSetup()
    return () => handleClose()
  }, [openSetup])

  useFocusEffect(
    useCallback(() => {
      setSetupFocused(true)
      return () => setSetupFocused(false)
    }, [setSetupFocused]),
  )

  useBluetoothChange(applyBluetoothState)

  return (
    <Screen>
      <TitleBar leading="back" title={t("printer.title")} />
      <ScrollBody width="form" footer={printer ? <SetupPrintButton /> : <ScanButton />}>
        {request && queueFailure && <WaitingJobBanner request={request} />}
        {failure && <PrinterFailureCard failure={failure} isPaired={printer !== undefined} />}
        {printer && !failure && !queueFailure && <PrinterStatusCard />}
        {printer ? <PairedPrinter printer={printer} /> : <PrinterSearch />}
      </ScrollBody>
    </Screen>
  )
}
