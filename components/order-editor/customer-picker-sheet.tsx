import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CustomerFormSheet } from "@/components/customers/customer-form-sheet"
import { CustomerSummary } from "@/components/customers/customer-summary"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { SheetSearchField } from "@/components/ui/search-field"
import { Sheet } from "@/components/ui/sheet"
import { Touchable } from "@/components/ui/touchable"
import { sortCustomersByRecency } from "@/lib/customers/recent-customers"
import { searchCustomers } from "@/lib/search"
import { useShopStore } from "@/providers/shop-provider"

const MAX_ROW_COUNT = 15

type CustomerPickerSheetProps = {
  onSelect: (customerId: string) => void
  onClose: () => void
}

/** Picks an existing customer, recent ones first, or adds one from the search text. */
export function CustomerPickerSheet({ onSelect, onClose }: CustomerPickerSheetProps) {
  const { t } = useTranslation()
  const customers = useShopStore((state) => state.document.customers)
  const orders = useShopStore((state) => state.document.orders)
  const callingCode = useShopStore((state) => state.document.profile.callingCode)
  const [query, setQuery] = useState("")
  const [isAdding, setIsAdding] = useState(customers.length === 0)
  const recentCustomers = useMemo(
    () => sortCustomersByRecency(customers, orders),
    [customers, orders],
  )

  if (isAdding)
    return <CustomerFormSheet searchQuery={query} onSaved={onSelect} onClose={onClose} />

  const matches = searchCustomers(recentCustomers, query, callingCode)
  const typedText = query.trim()

  function selectMatch(customerId: string) {
    onClose()
    onSelect(customerId)
  }

  return (
    <Sheet isFullHeight title={t("orderEditor.chooseCustomer")} onClose={onClose}>
      <SheetSearchField placeholder={t("customers.searchPlaceholder")} onChangeText={setQuery} />
      <Button
        variant="soft"
        icon="person-add-outline"
        label={
          typedText ? t("orderEditor.addTyped", { text: typedText }) : t("customerForm.newTitle")
        }
        onPress={() => setIsAdding(true)}
      />
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map((customer) => (
          <Touchable key={customer.id} onPress={() => selectMatch(customer.id)}>
            <CustomerSummary customer={customer} />
          </Touchable>
        ))}
      </View>
      <AppText variant="label" color="foreground-muted" align="center">
        {matches.length === 0 && t("orderEditor.noCustomerMatch", { query: typedText })}
        {matches.length > MAX_ROW_COUNT &&
          t("orderEditor.moreCustomers", { customerCount: matches.length - MAX_ROW_COUNT })}
      </AppText>
    </Sheet>
  )
}
