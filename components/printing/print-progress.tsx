import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { IconCircle } from "@/components/ui/icon-circle"
import { ProgressBar } from "@/components/ui/progress-bar"
import { ContentColumn } from "@/components/ui/screen"
import { TOAST_BOTTOM_OFFSET } from "@/components/ui/toast"
import { useAnnouncement } from "@/components/ui/use-announcement"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { usePrintStore } from "@/providers/print-provider"
import { useColors } from "@/providers/theme-provider"
import { useJobName } from "./use-job-name"

type PrintProgressProps = { request: PrintRequest }

/** The running job, shown where toasts appear. Touches pass through it. */
export function PrintProgress({ request }: PrintProgressProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  const jobName = useJobName(request)
  const fraction = usePrintStore((state) => state.progress ?? 0)
  const status = t(fraction === 0 ? "printer.connection.connecting" : "printer.queue.printing")
  useAnnouncement(status)

  return (
    <View
      className="pointer-events-none absolute z-10 w-full"
      style={{ bottom: bottom + TOAST_BOTTOM_OFFSET }}
    >
      <ContentColumn width="form">
        <Card
          className="flex-row items-center gap-3 p-3"
          style={{ boxShadow: `0 8px 24px -4px ${colors.scrim}` }}
        >
          <IconCircle icon="print-outline" tone="selected" />
          <View className="flex-1 gap-2 pe-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <AppText aria-live="polite" variant="label" weight="semibold">
                {status}
              </AppText>
              <AppText variant="label" color="foreground-muted">
                {jobName}
              </AppText>
            </View>
            <ProgressBar fraction={fraction} label={jobName} />
          </View>
        </Card>
      </ContentColumn>
    </View>
  )
}
