import { useNavigation } from "@react-navigation/native"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import type { OrderFormSource } from "@/lib/orders/order-form"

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
