import { OrderDetail } from "@/components/order-detail/order-detail"
import { MissingOrder } from "@/components/orders/missing-order"
import { Screen } from "@/components/ui/screen"
import { selectOrder } from "@/lib/selectors"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function OrderDetailScreen({ navigation, route }: StackScreenProps<"OrderDetail">) {
  const order = useShopStore((state) => selectOrder(state.document, route.params.orderId))
  if (!order) return <MissingOrder />

  return (
    <Screen>
      <OrderDetail order={order} onBack={navigation.goBack} />
    </Screen>
  )
}
