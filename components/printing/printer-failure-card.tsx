import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { NoticeCard } from "@/components/ui/notice"
import { useConnectionStore, usePrintStore } from "@/providers/print-provider"
import type { PrinterFailure } from "@/services/printing/printer-transport"
import { isBluetoothFailure } from "@/store/printer-connection-store"
import { OpenSettingsButton } from "./open-settings-button"
import { useFailureNotice } from "./use-failure-notice"
import { usePrint } from "./use-print"

type PrinterFailureCardProps = { failure: PrinterFailure; isPaired: boolean }

export function PrinterFailureCard({ failure, isPaired }: PrinterFailureCardProps) {
  const { t } = useTranslation()
  const notice = useFailureNotice(failure)
  const { requestPrint } = usePrint()
  const queuedRequest = usePrintStore((state) => state.requests[0])
  const findPrinter = useConnectionStore((state) => state.findPrinter)
  const hasDevices = useConnectionStore((state) => state.devices.length > 0)
  // After a failed pairing, the user retries from the device list below the card.
  const hasRetryButton = !isBluetoothFailure(failure) && (isPaired || !hasDevices)

  return (
    <NoticeCard {...notice}>
      {isBluetoothFailure(failure) && <OpenSettingsButton failure={failure} />}
      {hasRetryButton && (
        <Button
          label={t("printer.retry")}
          onPress={isPaired && queuedRequest ? () => requestPrint(queuedRequest) : findPrinter}
        />
      )}
    </NoticeCard>
  )
}
