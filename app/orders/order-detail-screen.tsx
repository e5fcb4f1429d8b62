import { useTranslation } from "react-i18next"
import { OrderDetail } from "@/components/order-detail/order-detail"
import { ORDER_BOOK_ILLUSTRATION } from "@/components/orders/order-illustrations"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { selectOrder } from "@/lib/selectors"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function OrderDetailScreen({ route }: StackScreenProps<"OrderDetail">) {
  const { t } = useTranslation()
  const order = useShopStore((state) => selectOrder(state.document, route.params.orderId))

  if (!order) {
    return (
      <Screen>
        <TitleBar leading="back" />
        <EmptyState
          illustration={ORDER_BOOK_ILLUSTRATION}
          title={t("orderDetail.missing.title")}
          message={t("orderDetail.missing.message")}
        />
      </Screen>
    )
  }
  return (
    <Screen>
      <OrderDetail order={order} />
    </Screen>
  )
}
