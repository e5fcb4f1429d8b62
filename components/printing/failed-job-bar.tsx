import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { Button } from "@/components/ui/button"
import { TopBanner } from "@/components/ui/top-banner"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { useConnectionStore, usePrintStore } from "@/providers/print-provider"
import type { PrintFailure } from "@/store/print-store"
import { isBluetoothFailure } from "@/store/printer-connection-store"
import { OpenSettingsButton } from "./open-settings-button"
import { useBluetoothChange } from "./use-bluetooth-change"
import { useFailureNotice } from "./use-failure-notice"
import { useJobName } from "./use-job-name"
import { usePrint } from "./use-print"

type FailedJobProps = { request: PrintRequest; failure: PrintFailure }

function FailedJobActions({ request, failure }: FailedJobProps) {
  const { t } = useTranslation()
  const { isLocked, requestPrint } = usePrint()
  const discardRequest = usePrintStore((state) => state.discardRequest)

  return (
    <View className="ms-auto max-w-full flex-row flex-wrap justify-end gap-2">
      <Button
        label={t("printer.discard")}
        variant="outline"
        size="small"
        onPress={() => discardRequest(request)}
      />
      {isBluetoothFailure(failure) ? (
        <OpenSettingsButton failure={failure} size="small" />
      ) : (
        <Button
          label={t(failure === "no_printer" ? "printer.queue.setUp" : "printer.retry")}
          size="small"
          isLocked={isLocked}
          onPress={() => requestPrint(request)}
        />
      )}
    </View>
  )
}

export function FailedJobBar({ request, failure }: FailedJobProps) {
  const notice = useFailureNotice(failure)
  const jobName = useJobName(request)
  const resumeQueue = usePrintStore((state) => state.resumeQueue)
  const isSetupFocused = useConnectionStore((state) => state.isSetupFocused)
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)

  useBluetoothChange((state) => {
    if (isBluetoothFailure(failure) && state !== failure) resumeQueue()
  })

  // Printer setup presents the job and the printer's failures itself.
  const isShownBySetup = isSetupFocused && failure !== "encoding_failed"
  if (isShownBySetup || isKeyboardVisible) return null

  return (
    <TopBanner {...notice} detail={jobName}>
      <FailedJobActions request={request} failure={failure} />
    </TopBanner>
  )
}
