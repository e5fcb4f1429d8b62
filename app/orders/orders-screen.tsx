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

type OrderPanesProps = { request: TabParamList["Orders"] }

function OrderPanes({ request }: OrderPanesProps) {
  const navigation = useNavigation()
  const { hasTwoPanes } = useWindowClass()
  const [selectedOrderId, setSelectedOrderId] = useState<string>()
  const selectedOrder = useShopStore(({ document }) =>
    selectedOrderId ? selectOrder(document, selectedOrderId) : undefined,
  )
  const closeDetail = hasTwoPanes ? undefined : () => setSelectedOrderId(undefined)

  const openOrder = useCallback(
    (orderId: string) => {
      Keyboard.dismiss()
      if (hasTwoPanes) setSelectedOrderId(orderId)
      else navigation.navigate("OrderDetail", { orderId })
    },
    [hasTwoPanes, navigation],
  )

  return (
    <SplitView
      list={
        <OrderBrowser
          initialFilter={request?.filter}
          shouldFocusSearch={request?.shouldFocusSearch}
          selectedOrderId={selectedOrder?.id}
          onOpenOrder={openOrder}
        />
      }
      detail={
        selectedOrder && (
          <OrderDetail key={selectedOrder.id} order={selectedOrder} onBack={closeDetail} />
        )
      }
      placeholder={<NoOrderSelectedState />}
    />
  )
}

export function OrdersScreen({ route }: BottomTabScreenProps<TabParamList, "Orders">) {
  const { t } = useTranslation()
  const hasOrders = useShopStore((state) => state.document.orders.length > 0)

  if (!hasOrders) {
    return (
      <Screen>
        <TitleBar title={t("tabs.Orders")} />
        <NoOrdersState />
      </Screen>
    )
  }
  return (
    <Screen>
      <OrderPanes key={route.params?.requestId} request={route.params} />
    </Screen>
  )
}
