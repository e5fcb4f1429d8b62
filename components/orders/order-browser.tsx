import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ActionChip } from "@/components/ui/chips"
import { SearchField } from "@/components/ui/search-field"
import { TitleBar } from "@/components/ui/title-bar"
import { filterOrders, type OrderFilter } from "@/lib/orders/order-filter"
import { searchOrders } from "@/lib/orders/order-search"
import { sortOrders, type OrderSort } from "@/lib/orders/order-sort"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"
import { NewOrderButton } from "./new-order-button"
import { NoMatchingOrdersState } from "./order-empty-states"
import { OrderFilterChips } from "./order-filter-chips"
import { OrderList } from "./order-list"

type OrderBrowserProps = {
  initialFilter?: OrderFilter
  shouldFocusSearch?: boolean
  selectedOrderId: string | undefined
  onOpenOrder: (orderId: string) => void
}

/** The order list with its search, filters and sort. */
export function OrderBrowser({
  initialFilter = {},
  shouldFocusSearch,
  selectedOrderId,
  onOpenOrder,
}: OrderBrowserProps) {
  const { t } = useTranslation()
  const today = useToday()
  const orders = useShopStore((state) => state.document.orders)
  const customers = useShopStore((state) => state.document.customers)
  const callingCode = useShopStore((state) => state.document.profile.callingCode)
  const [query, setQuery] = useState("")
  const [filter, setFilter] = useState(initialFilter)
  const [sort, setSort] = useState<OrderSort>("due_date")

  const sortedOrders = useMemo(
    () => sortOrders(filterOrders(orders, filter, today), sort),
    [orders, filter, today, sort],
  )
  const matchingOrders = useMemo(
    () => searchOrders(sortedOrders, { query, customers, callingCode }),
    [sortedOrders, query, customers, callingCode],
  )

  function clearCriteria() {
    setQuery("")
    setFilter({})
  }

  return (
    <>
      <TitleBar title={t("tabs.Orders")}>
        <ActionChip
          icon="swap-vertical"
          label={t(`orders.sort.${sort}`)}
          accessibilityLabel={t("orders.sortedBy", { sort: t(`orders.sort.${sort}`) })}
          onPress={() => setSort(sort === "due_date" ? "newest" : "due_date")}
        />
      </TitleBar>
      <View className="gap-2.5 px-4 pb-2.5">
        <SearchField
          placeholder={t("orders.searchPlaceholder")}
          value={query}
          onChangeText={setQuery}
          autoFocus={shouldFocusSearch}
        />
        <OrderFilterChips filter={filter} onChange={setFilter} />
      </View>
      {matchingOrders.length > 0 ? (
        <OrderList
          orders={matchingOrders}
          selectedOrderId={selectedOrderId}
          scrollResetKey={JSON.stringify([query, filter, sort])}
          onOpenOrder={onOpenOrder}
        />
      ) : (
        <NoMatchingOrdersState query={query} filter={filter} onClear={clearCriteria} />
      )}
      <NewOrderButton />
    </>
  )
}
