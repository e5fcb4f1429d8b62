import { useTranslation } from "react-i18next"
import { NoticeBanner } from "@/components/ui/notice"
import { TextButton } from "@/components/ui/text-button"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { usePrintStore } from "@/providers/print-provider"
import { useJobName } from "./use-job-name"

type WaitingJobBannerProps = { request: PrintRequest }

export function WaitingJobBanner({ request }: WaitingJobBannerProps) {
  const { t } = useTranslation()
  const jobName = useJobName(request)
  const discardRequest = usePrintStore((state) => state.discardRequest)
  return (
    <NoticeBanner
      icon="time-outline"
      tone="primary"
      message={t("printer.queue.waiting", { jobName })}
    >
      <TextButton label={t("printer.discard")} onPress={() => discardRequest(request)} />
    </NoticeBanner>
  )
}
