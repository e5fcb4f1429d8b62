import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { NoticeBanner } from "@/components/ui/notice"
import { TextButton } from "@/components/ui/text-button"
import { countRemainingFreeOrders, isNearFreeOrderLimit } from "@/lib/subscription/feature-gate"
import { useShopStore } from "@/providers/shop-provider"
import { useIsPro, useSubscriptionStore } from "@/providers/subscription-provider"

/** Shows the remaining free order count once `isNearFreeOrderLimit` is true. */
export function FreeOrdersBanner() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPro = useIsPro()
  const isExpired = useSubscriptionStore((state) => state.status.kind === "expired")
  const orderCount = useShopStore((state) => state.document.orders.length)
  if (isPro || !isNearFreeOrderLimit(orderCount)) return null

  function getMessage(): string {
    const count = countRemainingFreeOrders(orderCount)
    if (count > 0) return t("subscription.banner.remaining", { count })
    return isExpired ? t("subscription.banner.expired") : t("subscription.banner.full")
  }

  return (
    <NoticeBanner icon="book-outline" tone="warning" message={getMessage()}>
      <TextButton
        label={isExpired ? t("subscription.renew") : t("subscription.upgrade")}
        onPress={() => navigation.navigate("Paywall", {})}
      />
    </NoticeBanner>
  )
}
