import { useTranslation } from "react-i18next"
import { BackupReminder } from "@/components/backup/backup-reminder"
import { OutstandingCard } from "@/components/dashboard/outstanding-card"
import { RecentPaymentsSection } from "@/components/dashboard/recent-payments-section"
import { ShopHeader } from "@/components/dashboard/shop-header"
import { StatusTiles } from "@/components/dashboard/status-tiles"
import { WeekSection } from "@/components/dashboard/week-section"
import { NewOrderButton } from "@/components/orders/new-order-button"
import { ORDER_BOOK_ILLUSTRATION } from "@/components/orders/order-illustrations"
import { FreeOrdersBanner } from "@/components/subscription/free-orders-banner"
import { Card } from "@/components/ui/card"
import { EmptyState } from "@/components/ui/empty-state"
import { TwoColumns } from "@/components/ui/panes"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { useShopStore } from "@/providers/shop-provider"

export function DashboardScreen() {
  const { t } = useTranslation()
  const hasOrders = useShopStore((state) => state.document.orders.length > 0)

  return (
    <Screen>
      <ShopHeader />
      <ScrollBody width="full" hasFloatingButton>
        <TwoColumns start={<OutstandingCard />} end={<StatusTiles />} />
        <FreeOrdersBanner />
        <BackupReminder />
        {hasOrders ? (
          <TwoColumns start={<WeekSection />} end={<RecentPaymentsSection />} />
        ) : (
          <Card>
            <EmptyState
              isCompact
              illustration={ORDER_BOOK_ILLUSTRATION}
              title={t("dashboard.startTitle")}
              message={t("dashboard.startMessage")}
            />
          </Card>
        )}
      </ScrollBody>
      <NewOrderButton />
    </Screen>
  )
}
