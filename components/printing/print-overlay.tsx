import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useReceiptEncoder } from "@/components/receipt/use-receipt-encoder"
import { showToast } from "@/components/ui/toast"
import { usePrintStore } from "@/providers/print-provider"
import { FailedJobBar } from "./failed-job-bar"
import { PrintProgress } from "./print-progress"

/** Runs the print queue, whose encoder needs a mounted view, and shows the first job's state. */
export function PrintOverlay() {
  const { t } = useTranslation()
  const { encodeRequest, captureSurface } = useReceiptEncoder()
  const request = usePrintStore((state) => state.requests[0])
  const failure = usePrintStore((state) => state.failure)
  const isPrinting = usePrintStore((state) => state.progress !== null)
  const printNextRequest = usePrintStore((state) => state.printNextRequest)

  useEffect(() => {
    if (!request || failure || isPrinting) return
    void printNextRequest(encodeRequest).then((isQueueFinished) => {
      if (isQueueFinished) showToast({ message: t("printer.queue.sent") })
    })
  }, [request, failure, isPrinting, printNextRequest, encodeRequest, t])

  return (
    <>
      {captureSurface}
      {request && failure && <FailedJobBar request={request} failure={failure} />}
      {request && !failure && <PrintProgress request={request} />}
    </>
  )
}
