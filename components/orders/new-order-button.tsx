import { useTranslation } from "react-i18next"
import { FloatingButton } from "@/components/ui/floating-button"
import { useNewOrder } from "./use-new-order"

export function NewOrderButton() {
  const { t } = useTranslation()
  const { isLocked, startNewOrder } = useNewOrder()
  return (
    <FloatingButton
      icon="add"
      label={t("orders.newOrder")}
      isLocked={isLocked}
      onPress={startNewOrder}
    />
  )
}
