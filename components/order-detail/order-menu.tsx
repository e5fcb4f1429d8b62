import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { useNewOrder } from "@/components/orders/use-new-order"
import { MenuButton, type SheetAction } from "@/components/ui/action-sheet"
import { useDialog } from "@/components/ui/dialog"
import { showToast } from "@/components/ui/toast"
import { calculatePaid } from "@/lib/money"
import type { Order } from "@/lib/schema"
import { selectOrderPayments } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

type OrderMenuProps = {
  order: Order
  onDeleted?: () => void
}

export function OrderMenu({ order, onDeleted }: OrderMenuProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showDialog = useDialog()
  const { formatMoney, formatOrderNumber } = useFormatters()
  const { isLocked, startNewOrder } = useNewOrder()
  const payments = useShopStore((state) => selectOrderPayments(state.document, order.id))
  const deleteOrder = useShopStore((state) => state.deleteOrder)
  const setOrderCollected = useShopStore((state) => state.setOrderCollected)
  const orderNumber = formatOrderNumber(order.number)

  async function confirmDeletion() {
    const amount = formatMoney(calculatePaid(payments))
    const isConfirmed = await showDialog({
      icon: "trash-outline",
      title: t("orderDetail.delete.title", { orderNumber }),
      message:
        payments.length > 0
          ? t("orderDetail.delete.messageWithPayments", { count: payments.length, amount })
          : t("orderDetail.delete.message"),
      confirmLabel: t("orderDetail.delete.action"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    deleteOrder(order.id)
    onDeleted?.()
    showToast({ message: t("orderDetail.delete.done") })
  }

  const actions: SheetAction[] = [
    {
      icon: "share-outline",
      label: t("orderDetail.viewReceipt"),
      onPress: () => navigation.navigate("Receipt", { orderId: order.id }),
    },
    {
      icon: "repeat",
      label: t("orderDetail.repeat"),
      isLocked,
      onPress: () => startNewOrder({ repeatedOrderId: order.id }),
    },
  ]
  if (order.collectedAt) {
    actions.push({
      icon: "arrow-undo-outline",
      label: t("orderDetail.markNotCollected"),
      onPress: () => setOrderCollected({ orderId: order.id, isCollected: false }),
    })
  }
  actions.push({
    icon: "trash-outline",
    label: t("orderDetail.delete.action"),
    isDestructive: true,
    onPress: confirmDeletion,
  })

  return <MenuButton title={t("orderDetail.title", { orderNumber })} actions={actions} />
}
