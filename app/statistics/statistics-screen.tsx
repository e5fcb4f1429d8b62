import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useNewOrder } from "@/components/orders/use-new-order"
import { LargestBalancesCard } from "@/components/statistics/largest-balances-card"
import { OrderFigures } from "@/components/statistics/order-figures"
import { PaymentMethodsCard } from "@/components/statistics/payment-methods-card"
import { PaymentsCard } from "@/components/statistics/payments-card"
import { StatusCountsCard } from "@/components/statistics/status-counts-card"
import { TopGarmentsCard } from "@/components/statistics/top-garments-card"
import { WorkloadCard } from "@/components/statistics/workload-card"
import { Button } from "@/components/ui/button"
import { ChipRow, ToggleChip } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import type { IllustrationPaths } from "@/components/ui/illustration"
import { TwoColumns } from "@/components/ui/panes"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { SectionHeader } from "@/components/ui/section-header"
import { TitleBar } from "@/components/ui/title-bar"
import { PERIODS, type Period } from "@/lib/statistics/periods"
import { calculateStatistics } from "@/lib/statistics/statistics"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"

/** Three spools of thread that rise like the bars of a chart. */
const SPOOLS_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M37 96h20v26H37zM74 72h20v50H74zM111 46h20v76h-20z",
    "M33 89h28v7H33zM70 65h28v7H70zM107 39h28v7h-28z",
    "M33 122h28v7H33zM70 122h28v7H70zM107 122h28v7h-28z",
  ],
  lines:
    "M37 112l20-6M74 88l20-6M74 100l20-6M74 112l20-6M111 64l20-6M111 76l20-6M111 88l20-6M111 100l20-6M111 112l20-6",
  stitches: "M36 76c10-22 34-34 60-38",
}

function StatisticsEmptyState() {
  const { t } = useTranslation()
  const { startNewOrder } = useNewOrder()
  return (
    <EmptyState
      illustration={SPOOLS_ILLUSTRATION}
      title={t("statistics.empty.title")}
      message={t("statistics.empty.message")}
    >
      <Button icon="add" label={t("orders.empty.action")} onPress={startNewOrder} />
    </EmptyState>
  )
}

function StatisticsFigures() {
  const { t } = useTranslation()
  const today = useToday()
  const document = useShopStore((state) => state.document)
  const [period, setPeriod] = useState<Period>("30_days")
  const { range, payments, orders, workload, statusCounts, largestBalances, outstandingTotal } =
    useMemo(() => calculateStatistics(document, period, today), [document, period, today])

  return (
    <TwoColumns
      start={
        <>
          <ChipRow>
            {PERIODS.map((option) => (
              <ToggleChip
                key={option}
                role="radio"
                label={t(`statistics.period.${option}`)}
                isSelected={option === period}
                onPress={() => setPeriod(option)}
              />
            ))}
          </ChipRow>
          <PaymentsCard period={period} range={range} payments={payments} />
          <PaymentMethodsCard payments={payments} />
          <OrderFigures range={range} orders={orders} />
          <TopGarmentsCard range={range} garments={orders.topGarments} />
        </>
      }
      end={
        <>
          {/* As high as the chips, so the cards of both columns start level. */}
          <View className="min-h-9 justify-center">
            <SectionHeader title={t("statistics.asOfToday")} />
          </View>
          <WorkloadCard workload={workload} />
          <StatusCountsCard counts={statusCounts} />
          <LargestBalancesCard entries={largestBalances} outstandingTotal={outstandingTotal} />
        </>
      }
    />
  )
}

export function StatisticsScreen() {
  const { t } = useTranslation()
  const hasOrders = useShopStore((state) => state.document.orders.length > 0)
  return (
    <Screen>
      <TitleBar title={t("tabs.Statistics")} />
      <ScrollBody width="full">
        {hasOrders ? <StatisticsFigures /> : <StatisticsEmptyState />}
      </ScrollBody>
    </Screen>
  )
}
