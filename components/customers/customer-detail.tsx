import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CustomerMeasurements } from "@/components/measurements/customer-measurements"
import { useNewOrder } from "@/components/orders/use-new-order"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { IconButton } from "@/components/ui/icon-button"
import { NO_SCROLL_ANCHOR } from "@/components/ui/record-list"
import { GUTTER, ScreenFooter } from "@/components/ui/screen"
import { SectionHeader } from "@/components/ui/section-header"
import { TitleBar } from "@/components/ui/title-bar"
import { sortOrders } from "@/lib/orders/order-sort"
import type { Customer } from "@/lib/schema"
import { selectCustomerOrders } from "@/lib/selectors"
import { useShopStore } from "@/providers/shop-provider"
import { CustomerFormSheet } from "./customer-form-sheet"
import { CustomerMenu } from "./customer-menu"
import { CustomerOverview } from "./customer-overview"
import { OrderHistoryRow } from "./order-history-row"

const LIST_PADDING = { paddingHorizontal: GUTTER, paddingBottom: GUTTER }

type CustomerDetailProps = {
  customer: Customer
  /** Returns to the list. Omitted while the list is visible beside the detail. */
  onBack?: () => void
}

export function CustomerDetail({ customer, onBack }: CustomerDetailProps) {
  const { t } = useTranslation()
  const { isLocked, startNewOrder } = useNewOrder()
  const orders = useShopStore((state) => selectCustomerOrders(state.document, customer.id))
  const [isEditing, setIsEditing] = useState(false)

  const header = (
    <View className="gap-3 pb-3">
      <CustomerOverview customer={customer} />
      <CustomerMeasurements customerId={customer.id} />
      <SectionHeader title={t("customers.orderHistory")}>
        <AppText variant="label" color="foreground-muted">
          {orders.length}
        </AppText>
      </SectionHeader>
      {orders.length === 0 && (
        <Card className="p-4">
          <AppText variant="label" color="foreground-muted" align="center">
            {t("customers.noOrders")}
          </AppText>
        </Card>
      )}
    </View>
  )

  return (
    <>
      <TitleBar leading={onBack ? "back" : undefined} onLeave={onBack}>
        <IconButton
          icon="create-outline"
          label={t("customerForm.editTitle")}
          onPress={() => setIsEditing(true)}
        />
        <CustomerMenu customer={customer} onDeleted={onBack} />
      </TitleBar>
      <View className="w-full max-w-content flex-1 self-center">
        <FlashList
          data={sortOrders(orders, "newest")}
          keyExtractor={(order) => order.id}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          contentContainerStyle={LIST_PADDING}
          renderItem={({ item, index }) => (
            <OrderHistoryRow
              order={item}
              isFirst={index === 0}
              isLast={index === orders.length - 1}
            />
          )}
        />
      </View>
      <ScreenFooter>
        <Button
          icon="add"
          label={t("orders.newOrder")}
          isLocked={isLocked}
          onPress={() => startNewOrder({ customerId: customer.id })}
        />
      </ScreenFooter>
      {isEditing && <CustomerFormSheet customer={customer} onClose={() => setIsEditing(false)} />}
    </>
  )
}
