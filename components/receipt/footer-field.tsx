import { useState } from "react"
import { useTranslation } from "react-i18next"
import * as v from "valibot"
import { AppText } from "@/components/ui/app-text"
import { TextField } from "@/components/ui/text-field"
import { useErrorMessage } from "@/components/ui/use-error-message"
import { useUnsavedChangesGuard } from "@/components/ui/use-unsaved-changes-guard"
import { MAX_LENGTHS, receiptLayoutSchema } from "@/lib/schema"
import { normalizeMultilineText } from "@/lib/text"
import { useShopStore } from "@/providers/shop-provider"

function parseFooter(text: string) {
  return v.safeParse(receiptLayoutSchema.entries.footer, normalizeMultilineText(text))
}

/** Saves as the user types, like the toggles. Text that is too long stays in the field, unsaved. */
export function FooterField() {
  const { t } = useTranslation()
  const savedFooter = useShopStore((state) => state.document.receiptLayout.footer)
  const updateReceiptLayout = useShopStore((state) => state.updateReceiptLayout)
  const [text, setText] = useState(savedFooter)
  const error = useErrorMessage(parseFooter(text).issues?.[0])
  useUnsavedChangesGuard(error !== undefined)

  function changeText(newText: string) {
    setText(newText)
    const result = parseFooter(newText)
    if (result.success) updateReceiptLayout({ footer: result.output })
  }

  return (
    <TextField
      label={t("receipt.layout.footer")}
      placeholder={t("receipt.layout.footerPlaceholder")}
      multiline
      value={text}
      onChangeText={changeText}
      error={error}
      suffix={
        <AppText variant="caption" color={error ? "danger" : "foreground-muted"}>
          {`${normalizeMultilineText(text).length}/${MAX_LENGTHS.footer}`}
        </AppText>
      }
    />
  )
}
