import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useBalanceAgeFormatter } from "@/components/balances/use-balance-age-formatter"
import { AppText } from "@/components/ui/app-text"
import { Avatar } from "@/components/ui/avatar"
import { Divider } from "@/components/ui/card"
import { NoticeBanner } from "@/components/ui/notice"
import { SummaryRow } from "@/components/ui/summary-row"
import { TextButton } from "@/components/ui/text-button"
import { Touchable } from "@/components/ui/touchable"
import type { BalanceEntry } from "@/lib/statistics/balance-list"
import { useFormatters } from "@/providers/formatters-provider"
import { StatisticsCard } from "./statistics-card"

type LargestBalancesCardProps = { entries: BalanceEntry[]; outstandingTotal: number }

export function LargestBalancesCard({ entries, outstandingTotal }: LargestBalancesCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormatters()
  const formatBalanceAge = useBalanceAgeFormatter()
  const title = t("statistics.largestBalances")

  if (entries.length === 0) {
    return (
      <StatisticsCard title={title}>
        <NoticeBanner
          icon="checkmark-circle-outline"
          tone="success"
          message={t("dashboard.nothingOwed")}
        />
      </StatisticsCard>
    )
  }
  return (
    <StatisticsCard
      title={title}
      accessory={
        <TextButton
          label={t("statistics.seeAll")}
          accessibilityLabel={t("statistics.seeAllBalances")}
          onPress={() => navigation.navigate("Balances")}
        />
      }
    >
      <View>
        {entries.map((entry) => (
          <Touchable
            key={entry.customerId}
            onPress={() => navigation.navigate("CustomerDetail", { customerId: entry.customerId })}
          >
            <SummaryRow
              leading={<Avatar name={entry.customer.name} tone="warning" />}
              title={entry.customer.name}
              subtitle={formatBalanceAge(entry)}
            >
              <AppText weight="semibold">{formatMoney(entry.amount)}</AppText>
            </SummaryRow>
            <Divider />
          </Touchable>
        ))}
      </View>
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <AppText color="foreground-muted">{t("dashboard.outstanding")}</AppText>
        <AppText weight="bold">{formatMoney(outstandingTotal)}</AppText>
      </View>
    </StatisticsCard>
  )
}
