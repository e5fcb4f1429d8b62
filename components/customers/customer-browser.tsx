import type { FlashListRef } from "@shopify/flash-list"
import { useMemo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { FloatingButton } from "@/components/ui/floating-button"
import { RecordList } from "@/components/ui/record-list"
import { SearchField } from "@/components/ui/search-field"
import { TitleBar } from "@/components/ui/title-bar"
import { sortCustomersByName } from "@/lib/customers/customer-sort"
import type { Customer } from "@/lib/schema"
import { searchCustomers } from "@/lib/search"
import { useShopStore } from "@/providers/shop-provider"
import { NoMatchingCustomersState } from "./customer-empty-states"
import { CustomerRow } from "./customer-row"

type CustomerBrowserProps = {
  query: string
  selectedCustomerId: string | undefined
  onChangeQuery: (query: string) => void
  onOpenCustomer: (customerId: string) => void
  onAdd: () => void
}

/** The customer list in name order, with its search. */
export function CustomerBrowser({
  query,
  selectedCustomerId,
  onChangeQuery,
  onOpenCustomer,
  onAdd,
}: CustomerBrowserProps) {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<Customer>>(null)
  const customers = useShopStore((state) => sortCustomersByName(state.document.customers))
  const callingCode = useShopStore((state) => state.document.profile.callingCode)
  const matches = useMemo(
    () => searchCustomers(customers, query, callingCode),
    [customers, query, callingCode],
  )

  return (
    <>
      <TitleBar title={t("tabs.Customers")}>
        <AppText maxFontSizeMultiplier={1.3} variant="label" color="foreground-muted">
          {t("customers.total", { count: matches.length })}
        </AppText>
      </TitleBar>
      <View className="px-4 pb-2.5">
        <SearchField
          placeholder={t("customers.searchPlaceholder")}
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      {matches.length > 0 ? (
        <RecordList
          listRef={listRef}
          data={matches}
          scrollResetKey={query}
          keyExtractor={(customer) => customer.id}
          renderItem={({ item }) => (
            <CustomerRow
              customer={item}
              isSelected={item.id === selectedCustomerId}
              onOpen={onOpenCustomer}
            />
          )}
        />
      ) : (
        <NoMatchingCustomersState query={query} onClear={() => onChangeQuery("")} />
      )}
      <FloatingButton icon="add" label={t("customers.add")} onPress={onAdd} />
    </>
  )
}
