import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { SelectionOutline } from "@/components/ui/option-card"
import { Touchable } from "@/components/ui/touchable"
import { selectBalances } from "@/lib/balances"
import type { Customer } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { CustomerSummary } from "./customer-summary"

type CustomerRowProps = {
  customer: Customer
  isSelected: boolean
  onOpen: (customerId: string) => void
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  isSelected,
  onOpen,
}: CustomerRowProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const owedAmount = useShopStore(
    (state) => selectBalances(state.document).byCustomerId.get(customer.id)?.amount,
  )

  return (
    <Card>
      <Touchable onPress={() => onOpen(customer.id)} className="px-3.5">
        <CustomerSummary customer={customer}>
          {owedAmount !== undefined && (
            <View className="max-w-[50%]">
              <AppText weight="semibold" align="end" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(owedAmount)}
              </AppText>
              <AppText variant="label" color="foreground-muted" align="end">
                {t("orders.balance")}
              </AppText>
            </View>
          )}
        </CustomerSummary>
      </Touchable>
      {isSelected && <SelectionOutline />}
    </Card>
  )
})
