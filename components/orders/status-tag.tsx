import { useTranslation } from "react-i18next"
import type { IconName } from "@/components/ui/icon"
import { Tag } from "@/components/ui/tag"
import type { Tone } from "@/components/ui/tones"
import { getDisplayStatus, type DisplayStatus } from "@/lib/orders/order-status"
import type { Order } from "@/lib/schema"
import { useToday } from "@/providers/today-provider"

export const STATUS_STYLES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: "time-outline", tone: "warning" },
  in_progress: { icon: "cut-outline", tone: "info" },
  completed: { icon: "checkmark-circle-outline", tone: "success" },
  overdue: { icon: "alert-circle-outline", tone: "danger" },
}

type StatusTagProps = { order: Order }

export function StatusTag({ order }: StatusTagProps) {
  const { t } = useTranslation()
  const status = getDisplayStatus(order, useToday())
  return <Tag label={t(`orders.status.${status}`)} {...STATUS_STYLES[status]} />
}
