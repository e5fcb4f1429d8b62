import { useTranslation } from "react-i18next"
import { showToast } from "@/components/ui/toast"
import type { Order, OrderStatus } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

type OrderProgressActions = {
  changeStatus: (order: Order, status: OrderStatus) => void
  markCollected: (order: Order) => void
}

/** Returns actions that change an order's progress and show a toast with Undo. */
export function useOrderProgress(): OrderProgressActions {
  const { t } = useTranslation()
  const { formatOrderNumber } = useFormatters()
  const setOrderStatus = useShopStore((state) => state.setOrderStatus)
  const setOrderCollected = useShopStore((state) => state.setOrderCollected)
  const setOrderProgress = useShopStore((state) => state.setOrderProgress)

  function offerUndo(previousOrder: Order, message: string) {
    showToast({
      message,
      action: { label: t("common.undo"), onPress: () => setOrderProgress(previousOrder) },
    })
  }

  return {
    changeStatus(order, status) {
      if (status === order.status) return
      setOrderStatus({ orderId: order.id, status })
      const orderNumber = formatOrderNumber(order.number)
      offerUndo(
        order,
        t("orders.statusChanged", { orderNumber, status: t(`orders.status.${status}`) }),
      )
    },
    markCollected(order) {
      setOrderCollected({ orderId: order.id, isCollected: true })
      offerUndo(
        order,
        t("orderDetail.markedCollected", { orderNumber: formatOrderNumber(order.number) }),
      )
    },
  }
}
