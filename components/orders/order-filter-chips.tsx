import { memo } from "react"
import { useTranslation } from "react-i18next"
import { ChipRow, ToggleChip } from "@/components/ui/chips"
import {
  addDueFilter,
  addStatusFilter,
  DUE_FILTERS,
  filterOrders,
  type OrderFilter,
} from "@/lib/orders/order-filter"
import { ORDER_STATUSES } from "@/lib/schema"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"

type OrderFilterChipsProps = {
  filter: OrderFilter
  onChange: (filter: OrderFilter) => void
}

/** Each chip shows the number of orders that selecting it would list. */
export const OrderFilterChips = memo(function OrderFilterChips({
  filter,
  onChange,
}: OrderFilterChipsProps) {
  const { t } = useTranslation()
  const today = useToday()
  const orders = useShopStore((state) => state.document.orders)

  return (
    <>
      <ChipRow>
        <ToggleChip
          label={t("orders.all")}
          isSelected={!filter.status && !filter.due}
          onPress={() => onChange({})}
        />
        {ORDER_STATUSES.map((status) => {
          const chipFilter = addStatusFilter(filter, status)
          const isSelected = filter.status === status
          return (
            <ToggleChip
              key={status}
              label={t(`orders.status.${status}`)}
              detail={filterOrders(orders, chipFilter, today).length}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? { due: filter.due } : chipFilter)}
            />
          )
        })}
      </ChipRow>
      <ChipRow>
        {DUE_FILTERS.map((due) => {
          const chipFilter = addDueFilter(filter, due)
          const isSelected = filter.due === due
          return (
            <ToggleChip
              key={due}
              label={t(`orders.dueFilter.${due}`)}
              detail={filterOrders(orders, chipFilter, today).length}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? { status: filter.status } : chipFilter)}
            />
          )
        })}
      </ChipRow>
    </>
  )
})
