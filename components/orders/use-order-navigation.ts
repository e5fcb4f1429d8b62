import { useNavigation } from "@react-navigation/native"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import type { OrderFilter } from "@/lib/orders/order-filter"
import type { OrderFormSource } from "@/lib/orders/order-form"
import type { DisplayStatus } from "@/lib/orders/order-status"
import { useServices } from "@/providers/services-provider"

type NewOrderNavigation = {
  isLocked: boolean
  startNewOrder: (source?: Omit<OrderFormSource, "orderId">) => void
}

/** The only route to a new order, so that each one passes the subscription gate. */
export function useNewOrder(): NewOrderNavigation {
  const navigation = useNavigation()
  const { isLocked, runWithAccess } = useFeatureGate("create_order")
  return {
    isLocked,
    startNewOrder: (source = {}) => runWithAccess(() => navigation.navigate("OrderEditor", source)),
  }
}

type OrderListNavigation = {
  showOrders: (filter: OrderFilter) => void
  showOrdersByStatus: (status: DisplayStatus) => void
  showOrderSearch: () => void
}

export function useOrderListNavigation(): OrderListNavigation {
  const navigation = useNavigation()
  const { system } = useServices()

  function showOrders(filter: OrderFilter, shouldFocusSearch = false) {
    const params = { requestId: system.createId(), filter, shouldFocusSearch }
    navigation.navigate("Tabs", { screen: "Orders", params })
  }

  return {
    showOrders,
    showOrdersByStatus: (status) => showOrders(status === "overdue" ? { due: status } : { status }),
    showOrderSearch: () => showOrders({}, true),
  }
}
