import { useNavigation } from "@react-navigation/native"
import { ContactButtons } from "@/components/contact/contact-buttons"
import { useMessageDrafts } from "@/components/contact/use-message-drafts"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { Touchable } from "@/components/ui/touchable"
import type { BalanceEntry } from "@/lib/statistics/balance-list"
import { useFormatters } from "@/providers/formatters-provider"
import { useToday } from "@/providers/today-provider"
import { useBalanceAgeFormatter } from "./use-balance-age-formatter"

type BalanceRowProps = { entry: BalanceEntry }

export function BalanceRow({ entry }: BalanceRowProps) {
  const navigation = useNavigation()
  const today = useToday()
  const { formatMoney } = useFormatters()
  const formatBalanceAge = useBalanceAgeFormatter()
  const { createReminderDraft } = useMessageDrafts()
  const { customerId, customer, amount, dueDate } = entry

  return (
    <Card className="flex-row items-center pe-3.5">
      <Touchable
        onPress={() => navigation.navigate("CustomerDetail", { customerId })}
        className="flex-1 px-3.5 py-3"
      >
        <AppText weight="medium" numberOfLines={1}>
          {customer.name}
        </AppText>
        <AppText variant="heading" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(amount)}
        </AppText>
        <AppText variant="label" color={dueDate < today ? "danger" : "foreground-muted"}>
          {formatBalanceAge(entry)}
        </AppText>
      </Touchable>
      <ContactButtons
        customer={customer}
        drafts={[createReminderDraft(customer, entry)]}
        shouldSkipSheet
      />
    </Card>
  )
}
