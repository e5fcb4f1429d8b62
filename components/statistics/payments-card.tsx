import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { NoticeBanner } from "@/components/ui/notice"
import { Tag } from "@/components/ui/tag"
import type { DateStyle } from "@/lib/formatters"
import { formatAmount } from "@/lib/money"
import type { PaymentStatistics } from "@/lib/statistics/payment-statistics"
import { countRangeDays, type DateRange, type Period } from "@/lib/statistics/periods"
import { useFormatters } from "@/providers/formatters-provider"
import { ColumnChart } from "./column-chart"
import { useDateRangeFormatter } from "./use-date-range-formatter"

const AXIS_DATE_STYLES: Record<Period, DateStyle> = {
  "7_days": "weekday",
  "30_days": "dayMonth",
  "6_months": "month",
  year: "month",
}

const CHANGE_STYLES = {
  up: { tone: "success", icon: "trending-up" },
  down: { tone: "danger", icon: "trending-down" },
  none: { tone: "neutral" },
} as const

function getChangeDirection(changePercent: number): keyof typeof CHANGE_STYLES {
  if (changePercent === 0) return "none"
  return changePercent > 0 ? "up" : "down"
}

type ChangeTagProps = { changePercent: number }

function ChangeTag({ changePercent }: ChangeTagProps) {
  const { t } = useTranslation()
  const direction = getChangeDirection(changePercent)
  const percent = `${formatAmount(Math.abs(changePercent))}%`
  return (
    <View
      accessible
      role="img"
      aria-label={t(`statistics.payments.change.${direction}`, { percent })}
    >
      <Tag label={percent} {...CHANGE_STYLES[direction]} />
    </View>
  )
}

type PaymentsChartProps = { period: Period; intervals: PaymentStatistics["byInterval"] }

/** The chart, and below it the dates and exact amount of the selected column. */
function PaymentsChart({ period, intervals }: PaymentsChartProps) {
  const { t } = useTranslation()
  const { formatDisplayDate, formatMoney, joinParts } = useFormatters()
  const formatDateRange = useDateRangeFormatter()
  const [selectedIndex, setSelectedIndex] = useState(intervals.length - 1)
  const columns = intervals.map((interval, index) => ({
    value: interval.amount,
    // A day and its month are wider than a column, so each takes a line.
    axisLabel: formatDisplayDate(interval.startDate, AXIS_DATE_STYLES[period]).replace(" ", "\n"),
    description: joinParts([formatDateRange(interval), formatMoney(interval.amount)]),
    onPress: () => setSelectedIndex(index),
  }))

  return (
    <>
      <ColumnChart
        title={t("statistics.payments.title")}
        columns={columns}
        highlightedIndex={selectedIndex}
      />
      <View className="rounded-input bg-background px-3 py-2">
        <AppText variant="label" weight="medium" align="center">
          {columns[selectedIndex]?.description}
        </AppText>
      </View>
    </>
  )
}

type PaymentsCardProps = { period: Period; range: DateRange; payments: PaymentStatistics }

export function PaymentsCard({ period, range, payments }: PaymentsCardProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { total, previousTotal, changePercent, byInterval } = payments

  return (
    <Card className="gap-3 p-4">
      <View>
        <View className="min-h-6 flex-row items-center gap-3">
          <AppText role="heading" variant="label" color="foreground-muted" className="flex-1">
            {t("statistics.payments.title")}
          </AppText>
          {changePercent !== null && <ChangeTag changePercent={changePercent} />}
        </View>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(total)}
        </AppText>
        <AppText variant="label" color="foreground-muted">
          {t("statistics.payments.previous", {
            amount: formatMoney(previousTotal),
            dayCount: countRangeDays(range),
          })}
        </AppText>
      </View>
      {total > 0 ? (
        <PaymentsChart key={period} period={period} intervals={byInterval} />
      ) : (
        <NoticeBanner icon="cash-outline" tone="neutral" message={t("statistics.payments.empty")} />
      )}
    </Card>
  )
}
