import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import { useNavigation } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { OrderDetail } from "@/components/order-detail/order-detail"
import { OrderBrowser } from "@/components/orders/order-browser"
import { NoOrderSelectedState, NoOrdersState } from "@/components/orders/order-empty-states"
import { SplitView } from "@/components/ui/panes"
import { Screen } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { useWindowClass } from "@/components/ui/use-window-class"
import { selectOrder } from "@/lib/selectors"
import { useShopStore } from "@/providers/shop-provider"
import type { TabParamList } from "../navigation/routes"

export function OrdersScreen({ route }: BottomTabScreenProps<TabParamList, "Orders">) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { hasTwoPanes } = useWindowClass()
  const [selectedOrderId, setSelectedOrderId] = useState<string>()
  const hasOrders = useShopStore((state) => state.document.orders.length > 0)
  const selectedOrder = useShopStore((state) =>
    hasTwoPanes && selectedOrderId ? selectOrder(state.document, selectedOrderId) : undefined,
  )

  const openOrder = useCallback(
    (orderId: string) => {
      Keyboard.dismiss()
      if (hasTwoPanes) setSelectedOrderId(orderId)
      else navigation.navigate("OrderDetail", { orderId })
    },
    [hasTwoPanes, navigation],
  )

  if (!hasOrders) {
    return (
      <Screen>
        <TitleBar title={t("tabs.Orders")} />
        <NoOrdersState />
      </Screen>
    )
  }

  const detailPane = selectedOrder ? (
    <OrderDetail key={selectedOrder.id} order={selectedOrder} isPane />
  ) : (
    <NoOrderSelectedState />
  )
  return (
    <Screen>
      <SplitView
        list={
          <OrderBrowser
            key={route.params?.requestId}
            initialFilter={route.params?.filter}
            shouldFocusSearch={route.params?.shouldFocusSearch}
            selectedOrderId={selectedOrder?.id}
            onOpenOrder={openOrder}
          />
        }
        detail={hasTwoPanes && detailPane}
      />
    </Screen>
  )
}
