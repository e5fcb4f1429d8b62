import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { createCallUrl, createWhatsAppUrl } from "@/lib/contact-urls"
import type { Customer } from "@/lib/schema"
import { useShopStore } from "@/providers/shop-provider"
import { MessageSheet } from "./message-sheet"
import type { MessageDraft } from "./use-message-drafts"
import { useOpenUrl } from "./use-open-url"

type ContactButtonsProps = {
  customer: Customer
  drafts: MessageDraft[]
  /** Opens WhatsApp with the first draft instead of offering a choice. */
  shouldSkipSheet?: boolean
}

export function ContactButtons({ customer, drafts, shouldSkipSheet }: ContactButtonsProps) {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  const callingCode = useShopStore((state) => state.document.profile.callingCode)
  const [isMessaging, setIsMessaging] = useState(false)
  const { name, phone } = customer

  function startMessage() {
    if (shouldSkipSheet) openUrl(createWhatsAppUrl(phone, callingCode, drafts[0]?.text ?? ""))
    else setIsMessaging(true)
  }

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="call-outline"
        tone="primary"
        label={t("contact.call", { name })}
        onPress={() => openUrl(createCallUrl(phone, callingCode))}
      />
      <IconButton
        icon="logo-whatsapp"
        tone="success"
        label={t("contact.message", { name })}
        onPress={startMessage}
      />
      {isMessaging && (
        <MessageSheet customer={customer} drafts={drafts} onClose={() => setIsMessaging(false)} />
      )}
    </View>
  )
}
