import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { MenuButton } from "@/components/ui/action-sheet"
import { useDialog } from "@/components/ui/dialog"
import { showToast } from "@/components/ui/toast"
import type { Customer } from "@/lib/schema"
import { selectCustomerMeasurementSets, selectCustomerOrders } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

const MAX_LISTED_ORDER_COUNT = 12

type CustomerMenuProps = {
  customer: Customer
  onDeleted?: () => void
}

export function CustomerMenu({ customer: { id, name }, onDeleted }: CustomerMenuProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showDialog = useDialog()
  const { formatOrderNumber, joinList } = useFormatters()
  const orders = useShopStore((state) => selectCustomerOrders(state.document, id))
  const setCount = useShopStore((state) => selectCustomerMeasurementSets(state.document, id).length)
  const deleteCustomer = useShopStore((state) => state.deleteCustomer)

  function showBlockingOrders() {
    const entries = orders
      .slice(0, MAX_LISTED_ORDER_COUNT)
      .map((order) => formatOrderNumber(order.number))
    const unlistedCount = orders.length - entries.length
    if (unlistedCount > 0) {
      entries.push(t("customers.deleteBlocked.moreOrders", { orderCount: unlistedCount }))
    }
    void showDialog({
      icon: "receipt-outline",
      title: t("customers.deleteBlocked.title"),
      message: t("customers.deleteBlocked.message", {
        name,
        count: orders.length,
        orderNumbers: joinList(entries),
      }),
      confirmLabel: t("common.close"),
      cancelLabel: null,
    })
  }

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      icon: "trash-outline",
      title: t("customers.delete.title", { name }),
      message:
        setCount > 0
          ? t("customers.delete.messageWithSets", { count: setCount })
          : t("customers.delete.message"),
      confirmLabel: t("customers.delete.action"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    deleteCustomer(id)
    onDeleted?.()
    showToast({ message: t("customers.delete.done") })
  }

  return (
    <MenuButton
      title={name}
      actions={[
        {
          icon: "body-outline",
          label: t("measurements.take"),
          onPress: () => navigation.navigate("MeasurementForm", { customerId: id }),
        },
        {
          icon: "trash-outline",
          label: t("customers.delete.action"),
          isDestructive: true,
          onPress: orders.length > 0 ? showBlockingOrders : confirmDeletion,
        },
      ]}
    />
  )
}
