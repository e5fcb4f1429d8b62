import { CustomerDetail } from "@/components/customers/customer-detail"
import { MissingCustomerState } from "@/components/customers/customer-empty-states"
import { Screen } from "@/components/ui/screen"
import { selectCustomer } from "@/lib/selectors"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function CustomerDetailScreen({ navigation, route }: StackScreenProps<"CustomerDetail">) {
  const customer = useShopStore((state) => selectCustomer(state.document, route.params.customerId))
  return (
    <Screen>
      {customer ? (
        <CustomerDetail customer={customer} onBack={navigation.goBack} />
      ) : (
        <MissingCustomerState />
      )}
    </Screen>
  )
}
