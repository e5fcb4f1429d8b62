import { useSubscriptionStore } from "@/providers/subscription-provider"
import { ActivePlanCard } from "./active-plan-card"
import { FreePlanCard } from "./free-plan-card"
import { GracePlanCard } from "./grace-plan-card"

/** The subscription status and its actions, for the top of Settings. */
export function PlanCard() {
  const status = useSubscriptionStore((state) => state.status)
  switch (status.kind) {
    case "active":
      return <ActivePlanCard plan={status.plan} expiresAt={status.expiresAt} />
    case "grace":
      return <GracePlanCard remainingDayCount={status.remainingDayCount} />
    default:
      return <FreePlanCard isExpired={status.kind === "expired"} />
  }
}
