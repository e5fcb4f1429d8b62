import { clsx } from "clsx"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, ScrollView, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { TONES } from "@/components/ui/tones"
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

/** A failed job. It takes space above the navigator, so it covers no control of any screen. */
export function FailedJobBar({ request, failure }: FailedJobProps) {
  const { top, left, right } = useSafeAreaInsets()
  const { icon, tone, title, message } = useFailureNotice(failure)
  const jobName = useJobName(request)
  const resumeQueue = usePrintStore((state) => state.resumeQueue)
  const isSetupFocused = useConnectionStore((state) => state.isSetupFocused)
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const { backgroundClass, color } = TONES[tone]

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  useBluetoothChange((state) => {
    if (isBluetoothFailure(failure) && state !== failure) resumeQueue()
  })

  // Printer setup presents the job and the printer's failures itself.
  const isShownBySetup = isSetupFocused && failure !== "encoding_failed"
  if (isShownBySetup || isKeyboardVisible) return null

  return (
    // The negative margin overlaps the padding that each screen reserves for the status bar.
    <View
      className={clsx("z-10 max-h-[40%]", backgroundClass)}
      style={{ paddingTop: top, marginBottom: -top, paddingHorizontal: Math.max(left, right) }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="gap-1.5 px-4 py-2.5"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon name={icon} size={18} color={color} />
            <AppText weight="semibold" color={color} className="shrink">
              {title}
            </AppText>
          </View>
          <AppText variant="label" weight="medium" color={color}>
            {jobName}
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <AppText variant="label" className="grow basis-44">
            {message}
          </AppText>
          <FailedJobActions request={request} failure={failure} />
        </View>
      </ScrollView>
    </View>
  )
}
