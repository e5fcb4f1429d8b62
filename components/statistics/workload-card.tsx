import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/app-text"
import { NoticeBanner } from "@/components/ui/notice"
import type { DayWorkload } from "@/lib/statistics/statistics"
import { useFormatters } from "@/providers/formatters-provider"
import { ColumnChart } from "./column-chart"
import { StatisticsCard } from "./statistics-card"

type WorkloadCardProps = { workload: DayWorkload[] }

export function WorkloadCard({ workload }: WorkloadCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatRelativeDate, joinParts } = useFormatters()
  const columns = workload.map(({ date, garmentCount }) => ({
    value: garmentCount,
    axisLabel: formatRelativeDate(date, "weekday"),
    description: joinParts([
      formatRelativeDate(date, "weekdayShort"),
      t("statistics.garmentCount", { count: garmentCount }),
    ]),
    onPress: () => navigation.navigate("StatisticsOrders", { kind: "due", date }),
  }))

  return (
    <StatisticsCard
      title={t("statistics.workload.title")}
      accessory={
        <AppText variant="label" color="foreground-muted">
          {t("statistics.workload.unit")}
        </AppText>
      }
    >
      {columns.some((column) => column.value > 0) ? (
        <ColumnChart title={t("statistics.workload.unit")} columns={columns} highlightedIndex={0} />
      ) : (
        <NoticeBanner icon="calendar-outline" tone="neutral" message={t("dashboard.nothingDue")} />
      )}
    </StatisticsCard>
  )
}
