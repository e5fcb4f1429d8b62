import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { Icon } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"
import type { OrderStatistics } from "@/lib/statistics/order-statistics"
import type { DateRange } from "@/lib/statistics/periods"
import { useFormatters } from "@/providers/formatters-provider"

type FigureTileProps = { title: string; value: string; detail: string; onPress: () => void }

function FigureTile({ title, value, detail, onPress }: FigureTileProps) {
  return (
    <Touchable onPress={onPress} className="min-w-[45%] max-w-full grow">
      <Card className="grow gap-0.5 p-4">
        <AppText variant="label" color="foreground-muted">
          {title}
        </AppText>
        <AppText variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <View className="flex-row items-center gap-0.5">
          <AppText variant="label" weight="medium" color="primary" className="shrink">
            {detail}
          </AppText>
          <Icon name="chevron-forward" size={14} color="primary" />
        </View>
      </Card>
    </Touchable>
  )
}

type OrderFiguresProps = { range: DateRange; orders: OrderStatistics }

/** The value of the orders booked, and the share completed on time. */
export function OrderFigures({ range, orders }: OrderFiguresProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormatters()
  const { bookedCount, bookedValue, completedCount, onTimeCount, onTimePercent } = orders

  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureTile
        title={t("statistics.booked")}
        value={formatMoney(bookedValue)}
        detail={t("statistics.orderCount", { count: bookedCount })}
        onPress={() => navigation.navigate("StatisticsOrders", { kind: "booked", range })}
      />
      <FigureTile
        title={t("statistics.onTime.title")}
        value={onTimePercent === null ? "–" : `${onTimePercent}%`}
        detail={
          completedCount > 0
            ? t("statistics.onTime.share", { onTimeCount, completedCount })
            : t("statistics.onTime.empty")
        }
        onPress={() => navigation.navigate("StatisticsOrders", { kind: "completed", range })}
      />
    </View>
  )
}
