import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useOrderProgress } from "@/components/orders/use-order-progress"
import { PaymentSheet } from "@/components/payments/payment-sheet"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import type { RunOnSingleTap } from "@/components/ui/use-double-tap-guard"
import type { Order } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"

type CollectButtonProps = { order: Order; balance: number; runOnSingleTap: RunOnSingleTap }

/** Marks `order` as collected, first offering to take its `balance`. */
export function CollectButton({ order, balance, runOnSingleTap }: CollectButtonProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { markCollected } = useOrderProgress()
  const [openSheet, setOpenSheet] = useState<"offer" | "payment" | null>(null)
  const collectOrder = () => markCollected(order)
  const offerPayment = () => setOpenSheet("offer")
  const closeSheet = () => setOpenSheet(null)

  return (
    <>
      <Button
        variant="soft"
        icon="bag-check-outline"
        label={t("orderDetail.markCollected")}
        onPress={() => runOnSingleTap(balance > 0 ? offerPayment : collectOrder)}
      />
      {openSheet === "offer" && (
        <ActionSheet
          title={t("orderDetail.balanceDue", { balance: formatMoney(balance) })}
          actions={[
            {
              icon: "cash-outline",
              label: t("orderDetail.takePayment"),
              onPress: () => setOpenSheet("payment"),
            },
            {
              icon: "bag-check-outline",
              label: t("orderDetail.collectUnpaid"),
              onPress: collectOrder,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "payment" && (
        <PaymentSheet
          order={order}
          initialAmount={balance}
          onSaved={collectOrder}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
