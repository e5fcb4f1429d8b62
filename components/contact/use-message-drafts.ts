import { useTranslation } from "react-i18next"
import type { CustomerBalance } from "@/lib/balances"
import type { Customer, Order } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

/** A prefilled message that the user sends from WhatsApp or the SMS app. */
export type MessageDraft = { label: string; text: string }

type UnpaidBalance = Pick<CustomerBalance, "amount" | "unpaidOrders">

type MessageDraftFactories = {
  createGreetingDraft: (customer: Customer) => MessageDraft
  createReminderDraft: (customer: Customer, balance: UnpaidBalance) => MessageDraft
  /** Returns at least one draft, the most relevant to the state of `order` first. */
  createOrderDrafts: (customer: Customer, order: Order, balance: number) => MessageDraft[]
}

export function useMessageDrafts(): MessageDraftFactories {
  const { t } = useTranslation()
  const { formatDisplayDate, formatMoney, formatOrderNumber, joinList } = useFormatters()
  const shopName = useShopStore((state) => state.document.profile.shopName)

  function createGreetingDraft({ name }: Customer): MessageDraft {
    return { label: t("contact.greeting.label"), text: t("contact.greeting.text", { name }) }
  }

  function createSignedDraft(customer: Customer, label: string, body: string): MessageDraft {
    return { label, text: `${createGreetingDraft(customer).text} ${body}\n${shopName}` }
  }

  function createReminderDraft(
    customer: Customer,
    { amount, unpaidOrders }: UnpaidBalance,
  ): MessageDraft {
    const body = t("contact.reminder.text", {
      count: unpaidOrders.length,
      balance: formatMoney(amount),
      orderNumbers: joinList(unpaidOrders.map((order) => formatOrderNumber(order.number))),
    })
    return createSignedDraft(customer, t("contact.reminder.label"), body)
  }

  function createOrderDrafts(customer: Customer, order: Order, balance: number): MessageDraft[] {
    const drafts: MessageDraft[] = []
    if (!order.collectedAt) {
      const topic = order.status === "completed" ? "ready" : "booked"
      const body = t(`contact.${topic}.text`, {
        orderNumber: formatOrderNumber(order.number),
        date: formatDisplayDate(order.dueDate, "weekdayShort"),
        balance: formatMoney(balance),
      })
      drafts.push(createSignedDraft(customer, t(`contact.${topic}.label`), body))
    }
    if (balance > 0)
      drafts.push(createReminderDraft(customer, { amount: balance, unpaidOrders: [order] }))
    return drafts.length > 0 ? drafts : [createGreetingDraft(customer)]
  }

  return { createGreetingDraft, createReminderDraft, createOrderDrafts }
}
