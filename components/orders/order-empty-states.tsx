import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { Button } from "@/components/ui/button"
import { EmptyState, NO_RESULTS_ILLUSTRATION } from "@/components/ui/empty-state"
import { ScrollBody } from "@/components/ui/screen"
import type { OrderFilter } from "@/lib/orders/order-filter"
import { useFormatters } from "@/providers/formatters-provider"
import { KURTA_ILLUSTRATION, ORDER_BOOK_ILLUSTRATION } from "./order-illustrations"
import { useNewOrder } from "./use-new-order"

export function NoOrdersState() {
  const { t } = useTranslation()
  const { startNewOrder } = useNewOrder()
  return (
    <ScrollBody>
      <EmptyState
        illustration={KURTA_ILLUSTRATION}
        title={t("orders.empty.title")}
        message={t("orders.empty.message")}
      >
        <Button icon="add" label={t("orders.empty.action")} onPress={startNewOrder} />
      </EmptyState>
    </ScrollBody>
  )
}

type NoMatchingOrdersStateProps = {
  query: string
  filter: OrderFilter
  onClear: () => void
}

export function NoMatchingOrdersState({ query, filter, onClear }: NoMatchingOrdersStateProps) {
  const { t } = useTranslation()
  const { joinList } = useFormatters()

  const criteria: string[] = []
  if (query.trim() !== "") criteria.push(t("common.quoted", { text: query.trim() }))
  if (filter.status) criteria.push(t(`orders.status.${filter.status}`))
  if (filter.due) criteria.push(t(`orders.dueFilter.${filter.due}`))

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        isCompact
        illustration={NO_RESULTS_ILLUSTRATION}
        title={t("orders.noResults.title")}
        message={t("orders.noResults.message", { criteria: joinList(criteria) })}
      >
        <Button variant="soft" label={t("orders.noResults.action")} onPress={onClear} />
      </EmptyState>
    </ScrollView>
  )
}

export function NoOrderSelectedState() {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={ORDER_BOOK_ILLUSTRATION}
      title={t("orders.noSelection.title")}
      message={t("orders.noSelection.message")}
    />
  )
}
