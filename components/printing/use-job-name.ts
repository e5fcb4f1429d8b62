import { useTranslation } from "react-i18next"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { selectOrder } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { usePrintStore } from "@/providers/print-provider"
import { useShopStore } from "@/providers/shop-provider"

/** Names `request` and counts the other queued requests, as in "Receipt #0161 · 1 more". */
export function useJobName(request: PrintRequest): string {
  const { t } = useTranslation()
  const { formatOrderNumber, joinParts } = useFormatters()
  const otherJobCount = usePrintStore((state) => state.requests.length - 1)
  const order = useShopStore((state) =>
    request.kind === "test_page" ? undefined : selectOrder(state.document, request.orderId),
  )

  const orderNumber = order ? formatOrderNumber(order.number) : ""
  const name = t(`printer.jobs.${request.kind}`, { orderNumber })
  return otherJobCount > 0
    ? joinParts([name, t("printer.queue.moreJobs", { otherJobCount })])
    : name
}
