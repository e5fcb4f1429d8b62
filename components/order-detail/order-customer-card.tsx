import { useNavigation } from "@react-navigation/native"
import { ContactButtons } from "@/components/contact/contact-buttons"
import { useMessageDrafts } from "@/components/contact/use-message-drafts"
import { CustomerSummary } from "@/components/customers/customer-summary"
import { Card } from "@/components/ui/card"
import { Touchable } from "@/components/ui/touchable"
import type { Order } from "@/lib/schema"
import { selectCustomer } from "@/lib/selectors"
import { useShopStore } from "@/providers/shop-provider"

type OrderCustomerCardProps = { order: Order; balance: number }

export function OrderCustomerCard({ order, balance }: OrderCustomerCardProps) {
  const navigation = useNavigation()
  const { createOrderDrafts } = useMessageDrafts()
  const customer = useShopStore((state) => selectCustomer(state.document, order.customerId))
  if (!customer) return null

  return (
    <Card className="flex-row items-center gap-2 px-4">
      <Touchable
        onPress={() => navigation.navigate("CustomerDetail", { customerId: customer.id })}
        className="flex-1"
      >
        <CustomerSummary customer={customer} />
      </Touchable>
      <ContactButtons customer={customer} drafts={createOrderDrafts(customer, order, balance)} />
    </Card>
  )
}
