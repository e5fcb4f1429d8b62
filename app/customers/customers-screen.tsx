import { useNavigation } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { Keyboard } from "react-native"
import { CustomerBrowser } from "@/components/customers/customer-browser"
import { CustomerDetail } from "@/components/customers/customer-detail"
import {
  NoCustomerSelectedState,
  NoCustomersState,
} from "@/components/customers/customer-empty-states"
import { CustomerFormSheet } from "@/components/customers/customer-form-sheet"
import { SplitView } from "@/components/ui/panes"
import { Screen } from "@/components/ui/screen"
import { useWindowClass } from "@/components/ui/use-window-class"
import { selectCustomer } from "@/lib/selectors"
import { useShopStore } from "@/providers/shop-provider"

export function CustomersScreen() {
  const navigation = useNavigation()
  const { hasTwoPanes } = useWindowClass()
  const [query, setQuery] = useState("")
  const [isAdding, setIsAdding] = useState(false)
  const [selectedCustomerId, setSelectedCustomerId] = useState<string>()
  const hasCustomers = useShopStore((state) => state.document.customers.length > 0)
  const selectedCustomer = useShopStore(({ document }) =>
    selectedCustomerId ? selectCustomer(document, selectedCustomerId) : undefined,
  )
  const closeDetail = hasTwoPanes ? undefined : () => setSelectedCustomerId(undefined)

  const openCustomer = useCallback(
    (customerId: string) => {
      Keyboard.dismiss()
      if (hasTwoPanes) setSelectedCustomerId(customerId)
      else navigation.navigate("CustomerDetail", { customerId })
    },
    [hasTwoPanes, navigation],
  )

  function showNewCustomer(customerId: string) {
    setQuery("")
    openCustomer(customerId)
  }

  return (
    <Screen>
      {hasCustomers ? (
        <SplitView
          list={
            <CustomerBrowser
              query={query}
              selectedCustomerId={selectedCustomer?.id}
              onChangeQuery={setQuery}
              onOpenCustomer={openCustomer}
              onAdd={() => setIsAdding(true)}
            />
          }
          detail={
            selectedCustomer && (
              <CustomerDetail
                key={selectedCustomer.id}
                customer={selectedCustomer}
                onBack={closeDetail}
              />
            )
          }
          placeholder={<NoCustomerSelectedState />}
        />
      ) : (
        <NoCustomersState onAdd={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <CustomerFormSheet
          searchQuery={query}
          onSaved={showNewCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  )
}
