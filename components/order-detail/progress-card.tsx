import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { DueLabel } from "@/components/orders/due-label"
import { STATUS_STYLES, StatusTag } from "@/components/orders/status-tag"
import { useOrderProgress } from "@/components/orders/use-order-progress"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { NoticeBanner } from "@/components/ui/notice"
import { useDoubleTapGuard } from "@/components/ui/use-double-tap-guard"
import { toCalendarDate } from "@/lib/dates"
import { NEXT_STATUS } from "@/lib/orders/order-status"
import type { Order } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { CollectButton } from "./collect-button"
import { StatusStepper } from "./status-stepper"

type ProgressCardProps = { order: Order; balance: number }

function NextAction({ order, balance }: ProgressCardProps) {
  const { t } = useTranslation()
  const { formatDisplayDate } = useFormatters()
  const { changeStatus } = useOrderProgress()
  const runOnSingleTap = useDoubleTapGuard()
  const nextStatus = NEXT_STATUS[order.status]

  if (nextStatus) {
    return (
      <Button
        variant="soft"
        icon={STATUS_STYLES[nextStatus].icon}
        label={t(`orderDetail.markAs.${nextStatus}`)}
        onPress={() => runOnSingleTap(() => changeStatus(order, nextStatus))}
      />
    )
  }
  if (!order.collectedAt)
    return <CollectButton order={order} balance={balance} runOnSingleTap={runOnSingleTap} />

  const date = formatDisplayDate(toCalendarDate(order.collectedAt))
  return (
    <NoticeBanner
      icon="bag-check-outline"
      tone="success"
      message={t("orderDetail.collectedOn", { date })}
    />
  )
}

export function ProgressCard({ order, balance }: ProgressCardProps) {
  const { changeStatus } = useOrderProgress()
  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusTag order={order} />
        <DueLabel order={order} isProminent />
      </View>
      <StatusStepper status={order.status} onChange={(status) => changeStatus(order, status)} />
      <NextAction order={order} balance={balance} />
    </Card>
  )
}
