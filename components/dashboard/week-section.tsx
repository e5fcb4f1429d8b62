import { useNavigation } from "@react-navigation/native"
import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { StatusTag } from "@/components/orders/status-tag"
import { useOrderListNavigation } from "@/components/orders/use-order-list-navigation"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import { SectionHeader } from "@/components/ui/section-header"
import { SummaryRow } from "@/components/ui/summary-row"
import { TextButton } from "@/components/ui/text-button"
import { TONES } from "@/components/ui/tones"
import { Touchable } from "@/components/ui/touchable"
import { useWindowClass } from "@/components/ui/use-window-class"
import { listWeekDates, type CalendarDate } from "@/lib/dates"
import { listOpenOrdersDueOn } from "@/lib/orders/workload"
import type { Order } from "@/lib/schema"
import { selectCustomer } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"

const PHONE_ROW_COUNT = 3
const TABLET_ROW_COUNT = 5

type DueOrderCountProps = { date: CalendarDate; orderCount: number }

function DueOrderCount({ date, orderCount }: DueOrderCountProps) {
  const { t } = useTranslation()
  const { formatRelativeDate } = useFormatters()
  const countTone = orderCount > 0 ? "primary" : "neutral"
  const { backgroundClass, color } = TONES[date === useToday() ? "selected" : countTone]

  return (
    <View
      accessible
      role="img"
      aria-label={t("dashboard.dueCount", {
        date: formatRelativeDate(date, "weekdayLong"),
        orderCount,
      })}
      className="items-center gap-1"
    >
      <AppText variant="caption" color="foreground-muted" maxFontSizeMultiplier={1.2}>
        {formatRelativeDate(date, "weekday")}
      </AppText>
      <View
        className={clsx("size-[34px] items-center justify-center rounded-full", backgroundClass)}
      >
        <AppText variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
          {orderCount > 0 ? orderCount : "–"}
        </AppText>
      </View>
    </View>
  )
}

type DueOrderRowProps = { order: Order }

function DueOrderRow({ order }: DueOrderRowProps) {
  const navigation = useNavigation()
  const { formatItemSummary, formatOrderNumber, formatRelativeDate, joinParts } = useFormatters()
  const customer = useShopStore((state) => selectCustomer(state.document, order.customerId))
  const subtitle = joinParts([
    formatOrderNumber(order.number),
    formatRelativeDate(order.dueDate, "weekday"),
    formatItemSummary(order.items),
  ])

  return (
    <Touchable onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}>
      <SummaryRow title={customer?.name ?? ""} subtitle={subtitle}>
        <StatusTag order={order} />
      </SummaryRow>
    </Touchable>
  )
}

/** The open orders due today and in the six days after it. */
export function WeekSection() {
  const { t } = useTranslation()
  const { showOrders } = useOrderListNavigation()
  const orders = useShopStore((state) => state.document.orders)
  const rowCount = useWindowClass().hasRail ? TABLET_ROW_COUNT : PHONE_ROW_COUNT
  const dates = listWeekDates(useToday())
  const dueOrders = dates.flatMap((date) => listOpenOrdersDueOn(orders, date))

  return (
    <>
      <SectionHeader title={t("dashboard.dueThisWeek")}>
        {dueOrders.length > 0 && (
          <TextButton
            label={t("dashboard.seeAll", { orderCount: dueOrders.length })}
            onPress={() => showOrders({ due: "week" })}
          />
        )}
      </SectionHeader>
      <ListCard>
        <View className="flex-row justify-between py-3">
          {dates.map((date) => (
            <DueOrderCount
              key={date}
              date={date}
              orderCount={listOpenOrdersDueOn(orders, date).length}
            />
          ))}
        </View>
        {dueOrders.slice(0, rowCount).map((order) => (
          <DueOrderRow key={order.id} order={order} />
        ))}
        {dueOrders.length === 0 && (
          <AppText variant="label" color="foreground-muted" align="center" className="py-4">
            {t("dashboard.nothingDue")}
          </AppText>
        )}
      </ListCard>
    </>
  )
}
