import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { Button } from "@/components/ui/button"
import { EmptyState, NO_RESULTS_ILLUSTRATION } from "@/components/ui/empty-state"
import { ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { CUSTOMER_ILLUSTRATION } from "./customer-illustration"

type NoCustomersStateProps = { onAdd: () => void }

export function NoCustomersState({ onAdd }: NoCustomersStateProps) {
  const { t } = useTranslation()
  return (
    <>
      <TitleBar title={t("tabs.Customers")} />
      <ScrollBody>
        <EmptyState
          illustration={CUSTOMER_ILLUSTRATION}
          title={t("customers.empty.title")}
          message={t("customers.empty.message")}
        >
          <Button icon="add" label={t("customers.add")} onPress={onAdd} />
        </EmptyState>
      </ScrollBody>
    </>
  )
}

type NoMatchingCustomersStateProps = { query: string; onClear: () => void }

export function NoMatchingCustomersState({ query, onClear }: NoMatchingCustomersStateProps) {
  const { t } = useTranslation()
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        isCompact
        illustration={NO_RESULTS_ILLUSTRATION}
        title={t("customers.noResults.title")}
        message={t("customers.noResults.message", { query: query.trim() })}
      >
        <Button variant="soft" label={t("customers.noResults.action")} onPress={onClear} />
      </EmptyState>
    </ScrollView>
  )
}

export function NoCustomerSelectedState() {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={CUSTOMER_ILLUSTRATION}
      title={t("customers.noSelection.title")}
      message={t("customers.noSelection.message")}
    />
  )
}

/** Fills a screen whose customer was deleted while it was in the navigation stack. */
export function MissingCustomerState() {
  const { t } = useTranslation()
  return (
    <>
      <TitleBar leading="back" />
      <EmptyState
        illustration={CUSTOMER_ILLUSTRATION}
        title={t("customers.missing.title")}
        message={t("customers.missing.message")}
      />
    </>
  )
}
