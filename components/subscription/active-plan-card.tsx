import { useTranslation } from "react-i18next"
import { useOpenUrl } from "@/components/contact/use-open-url"
import { Button } from "@/components/ui/button"
import { Tag } from "@/components/ui/tag"
import { toCalendarDate } from "@/lib/dates"
import type { Plan } from "@/lib/schema"
import { getManagementUrl } from "@/lib/subscription/products"
import { useFormatters } from "@/providers/formatters-provider"
import { useServices } from "@/providers/services-provider"
import { PlanCardLayout } from "./plan-card-layout"

type ActivePlanCardProps = { plan: Plan | null; expiresAt: string }

export function ActivePlanCard({ plan, expiresAt }: ActivePlanCardProps) {
  const { t } = useTranslation()
  const { formatDisplayDate } = useFormatters()
  const { storeId } = useServices().billing
  const openUrl = useOpenUrl()
  const date = formatDisplayDate(toCalendarDate(expiresAt), "full")

  return (
    <PlanCardLayout
      title={t("subscription.productName")}
      message={t(`subscription.active.periodEnd.${storeId}`, { date })}
      accessory={
        plan && <Tag tone="accent" icon="checkmark" label={t(`subscription.planName.${plan}`)} />
      }
    >
      <Button
        variant="outline"
        icon="open-outline"
        label={t("subscription.active.manage")}
        onPress={() => openUrl(getManagementUrl(storeId, plan))}
      />
    </PlanCardLayout>
  )
}
