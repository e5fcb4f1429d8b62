import { useNavigation } from "@react-navigation/native"
import type { OrderFilter } from "@/lib/orders/order-filter"
import type { DisplayStatus } from "@/lib/orders/order-status"
import { useServices } from "@/providers/services-provider"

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
