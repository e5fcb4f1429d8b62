import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { Tag } from "@/components/ui/tag"
import { showToast } from "@/components/ui/toast"
import { useSubscriptionStoreApi } from "@/providers/subscription-provider"
import { PlanCardLayout } from "./plan-card-layout"
import { useStoreName } from "./use-store-name"

type GracePlanCardProps = { remainingDayCount: number }

export function GracePlanCard({ remainingDayCount }: GracePlanCardProps) {
  const { t } = useTranslation()
  const store = useStoreName()
  const subscriptionStore = useSubscriptionStoreApi()
  const [isChecking, setIsChecking] = useState(false)

  async function checkRenewal() {
    setIsChecking(true)
    const hasReply = await subscriptionStore.getState().refreshEntitlement()
    setIsChecking(false)

    if (subscriptionStore.getState().status.kind === "active") {
      showToast({ message: t("subscription.activated") })
    } else if (hasReply) {
      showToast({ kind: "info", message: t("subscription.grace.notRenewed", { store }) })
    } else {
      showToast({ kind: "error", message: t("subscription.unreachable", { store }) })
    }
  }

  return (
    <PlanCardLayout
      title={t("subscription.productName")}
      message={t("subscription.grace.message", { store })}
      accessory={
        <Tag
          tone="accent"
          icon="time-outline"
          label={t("subscription.grace.daysLeft", { count: remainingDayCount })}
        />
      }
    >
      <Button
        variant="accent"
        icon="refresh"
        label={t("subscription.grace.check")}
        isBusy={isChecking}
        onPress={checkRenewal}
      />
    </PlanCardLayout>
  )
}
