import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { STATUS_STYLES } from "@/components/orders/status-tag"
import { useOrderListNavigation } from "@/components/orders/use-order-list-navigation"
import { useStatusCounts } from "@/components/orders/use-status-counts"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { IconCircle } from "@/components/ui/icon-circle"
import { Touchable } from "@/components/ui/touchable"
import { useFontScale } from "@/components/ui/use-font-scale"
import { DISPLAY_STATUSES, type DisplayStatus } from "@/lib/orders/order-status"

// With enlarged text, a tile takes a whole row rather than break its label.
const ICON_COLUMN_WIDTH = 62
const LABEL_WIDTH = 76

type MetricTileProps = { status: DisplayStatus; count: number; onPress: () => void }

function MetricTile({ status, count, onPress }: MetricTileProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const label = t(`orders.status.${status}`)
  return (
    <Touchable
      aria-label={`${count} ${label}`}
      onPress={onPress}
      className="grow basis-[45%]"
      style={{ minWidth: ICON_COLUMN_WIDTH + LABEL_WIDTH * fontScale }}
    >
      <Card className="min-h-[70px] grow flex-row items-center gap-2 py-1 ps-2.5">
        <IconCircle {...STATUS_STYLES[status]} size={36} />
        <View className="flex-1">
          <AppText variant="subtitle">{count}</AppText>
          <AppText variant="label" color="foreground-muted">
            {label}
          </AppText>
        </View>
      </Card>
    </Touchable>
  )
}

export function StatusTiles() {
  const counts = useStatusCounts()
  const { showOrdersByStatus } = useOrderListNavigation()
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {DISPLAY_STATUSES.map((status) => (
        <MetricTile
          key={status}
          status={status}
          count={counts[status]}
          onPress={() => showOrdersByStatus(status)}
        />
      ))}
    </View>
  )
}
