import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Icon } from "@/components/ui/icon"
import { NoticeBanner } from "@/components/ui/notice"
import { Touchable } from "@/components/ui/touchable"
import { formatAmount } from "@/lib/money"
import type { GarmentQuantity } from "@/lib/statistics/order-statistics"
import type { DateRange } from "@/lib/statistics/periods"
import { useFormatters } from "@/providers/formatters-provider"
import { ProportionRow } from "./proportion-row"
import { StatisticsCard } from "./statistics-card"

type TopGarmentsCardProps = { range: DateRange; garments: GarmentQuantity[] }

export function TopGarmentsCard({ range, garments }: TopGarmentsCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { translateTerm } = useFormatters()
  const maxQuantity = Math.max(...garments.map(({ quantity }) => quantity))

  return (
    <StatisticsCard title={t("statistics.garments.title")}>
      {garments.map(({ garment, quantity }) => (
        <Touchable
          key={garment}
          hitSlop={6}
          onPress={() =>
            navigation.navigate("StatisticsOrders", { kind: "garment", range, garment })
          }
          className="flex-row items-center gap-2"
        >
          <ProportionRow
            label={translateTerm(garment)}
            value={formatAmount(quantity)}
            fraction={quantity / maxQuantity}
          />
          <Icon name="chevron-forward" size={16} color="foreground-muted" />
        </Touchable>
      ))}
      {garments.length === 0 && (
        <NoticeBanner
          icon="shirt-outline"
          tone="neutral"
          message={t("statistics.garments.empty")}
        />
      )}
    </StatisticsCard>
  )
}
