import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { ContactButtons } from "@/components/contact/contact-buttons"
import { MessageSheet } from "@/components/contact/message-sheet"
import { useMessageDrafts } from "@/components/contact/use-message-drafts"
import { AppText } from "@/components/ui/app-text"
import { Avatar } from "@/components/ui/avatar"
import { Button } from "@/components/ui/button"
import { HeroCard } from "@/components/ui/hero-card"
import { NoticeBanner } from "@/components/ui/notice"
import { selectBalances, type CustomerBalance } from "@/lib/balances"
import type { Customer } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

const LONG_NAME_LENGTH = 24
// On a narrower screen, or with larger text, the name and phone need the avatar's space.
const AVATAR_MIN_WINDOW_WIDTH = 360

type BalanceCardProps = { customer: Customer; balance: CustomerBalance }

function BalanceCard({ customer, balance }: BalanceCardProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { createReminderDraft } = useMessageDrafts()
  const [isMessaging, setIsMessaging] = useState(false)

  return (
    <HeroCard className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        <AppText variant="label" color="hero-muted">
          {t("customers.balanceOwed")}
        </AppText>
        <AppText variant="subtitle" color="hero-foreground" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(balance.amount)}
        </AppText>
      </View>
      <Button
        variant="accent"
        size="small"
        label={t("customers.sendReminder")}
        onPress={() => setIsMessaging(true)}
      />
      {isMessaging && (
        <MessageSheet
          customer={customer}
          drafts={[createReminderDraft(customer, balance)]}
          onClose={() => setIsMessaging(false)}
        />
      )}
    </HeroCard>
  )
}

type CustomerOverviewProps = { customer: Customer }

/** The customer's name, phone, notes and balance. */
export function CustomerOverview({ customer }: CustomerOverviewProps) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const { formatPhone } = useFormatters()
  const { createGreetingDraft } = useMessageDrafts()
  const balance = useShopStore((state) =>
    selectBalances(state.document).byCustomerId.get(customer.id),
  )

  return (
    <>
      <View className="flex-row items-center gap-3">
        {width >= AVATAR_MIN_WINDOW_WIDTH * fontScale && <Avatar name={customer.name} isLarge />}
        <View className="flex-1">
          <AppText
            role="heading"
            variant={customer.name.length > LONG_NAME_LENGTH ? "body" : "subtitle"}
            weight="bold"
          >
            {customer.name}
          </AppText>
          <AppText color="foreground-muted" numberOfLines={1} adjustsFontSizeToFit>
            {formatPhone(customer.phone)}
          </AppText>
        </View>
        <ContactButtons customer={customer} drafts={[createGreetingDraft(customer)]} />
      </View>
      {customer.notes !== undefined && (
        <AppText selectable variant="label" color="foreground-muted">
          {customer.notes}
        </AppText>
      )}
      {balance ? (
        <BalanceCard customer={customer} balance={balance} />
      ) : (
        <NoticeBanner
          icon="checkmark-circle-outline"
          tone="success"
          message={t("customers.nothingOwed")}
        />
      )}
    </>
  )
}
