import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { STATUS_STYLES } from "@/components/orders/status-tag"
import { useOrderListNavigation } from "@/components/orders/use-order-list-navigation"
import { AppText } from "@/components/ui/app-text"
import { Icon } from "@/components/ui/icon"
import { TONES } from "@/components/ui/tones"
import { Touchable } from "@/components/ui/touchable"
import { useFontScale } from "@/components/ui/use-font-scale"
import { DISPLAY_STATUSES, type DisplayStatus, type StatusCounts } from "@/lib/orders/order-status"
import { StatisticsCard } from "./statistics-card"

// The tiles wrap in pairs, so a narrow screen shows two rows of two.
const STATUS_PAIRS = [DISPLAY_STATUSES.slice(0, 2), DISPLAY_STATUSES.slice(2)]
const MIN_PAIR_WIDTH = 156

type StatusCountProps = { status: DisplayStatus; count: number }

function StatusCount({ status, count }: StatusCountProps) {
  const { t } = useTranslation()
  const { showOrdersByStatus } = useOrderListNavigation()
  const { icon, tone } = STATUS_STYLES[status]
  const { backgroundClass, color } = TONES[tone]
  const label = t(`orders.status.${status}`)

  return (
    <Touchable
      aria-label={`${count} ${label}`}
      onPress={() => showOrdersByStatus(status)}
      className={clsx("flex-1 items-center rounded-input px-0.5 py-2", backgroundClass)}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="subtitle" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {count}
      </AppText>
      <AppText variant="caption" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  )
}

type StatusCountsCardProps = { counts: StatusCounts }

export function StatusCountsCard({ counts }: StatusCountsCardProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  return (
    <StatisticsCard title={t("statistics.byStatus")}>
      <View className="flex-row flex-wrap gap-2">
        {STATUS_PAIRS.map((statuses) => (
          <View
            key={statuses.join()}
            className="shrink grow flex-row gap-2"
            style={{ flexBasis: MIN_PAIR_WIDTH * fontScale }}
          >
            {statuses.map((status) => (
              <StatusCount key={status} status={status} count={counts[status]} />
            ))}
          </View>
        ))}
      </View>
    </StatisticsCard>
  )
}
