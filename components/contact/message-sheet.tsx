import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { ToggleChip } from "@/components/ui/chips"
import { Field } from "@/components/ui/field"
import { Sheet } from "@/components/ui/sheet"
import { createSmsUrl, createWhatsAppUrl } from "@/lib/contact-urls"
import type { Customer } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import type { MessageDraft } from "./use-message-drafts"
import { useOpenUrl } from "./use-open-url"

type MessageSheetProps = {
  customer: Customer
  drafts: MessageDraft[]
  onClose: () => void
}

export function MessageSheet({ customer, drafts, onClose }: MessageSheetProps) {
  const { t } = useTranslation()
  const { formatPhone } = useFormatters()
  const openUrl = useOpenUrl()
  const callingCode = useShopStore((state) => state.document.profile.callingCode)
  const [draftIndex, setDraftIndex] = useState(0)
  const text = drafts[draftIndex]?.text ?? ""

  function openMessagingApp(url: string) {
    onClose()
    openUrl(url)
  }

  return (
    <Sheet
      title={t("contact.message", { name: customer.name })}
      subtitle={formatPhone(customer.phone)}
      onClose={onClose}
    >
      {drafts.length > 1 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {drafts.map(({ label }, index) => (
            <ToggleChip
              key={label}
              role="radio"
              label={label}
              isSelected={index === draftIndex}
              onPress={() => setDraftIndex(index)}
            />
          ))}
        </View>
      )}
      <Field hint={t("contact.editHint")}>
        <View className="rounded-card bg-success-soft p-4">
          <AppText>{text}</AppText>
        </View>
      </Field>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon="chatbubble-outline"
          label={t("contact.sms")}
          onPress={() =>
            openMessagingApp(createSmsUrl(customer.phone, callingCode, text, Platform.OS))
          }
          className="grow"
        />
        <Button
          icon="logo-whatsapp"
          label={t("contact.whatsApp")}
          onPress={() => openMessagingApp(createWhatsAppUrl(customer.phone, callingCode, text))}
          className="grow-[2]"
        />
      </View>
    </Sheet>
  )
}
