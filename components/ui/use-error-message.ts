import type { ParseKeys } from "i18next"
import type { FieldError } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { MAX_LENGTHS } from "@/lib/schema"

/**
 * Returns the text of a form error. A schema's message is a key of the `validation` translations.
 * An error of type `refusal`, set by the form itself, is already translated.
 */
export function useErrorMessage(
  error: Partial<Pick<FieldError, "type" | "message">> | undefined,
): string | undefined {
  const { t } = useTranslation()
  if (!error?.message || error.type === "refusal") return error?.message
  return t(`validation.${error.message}` as Extract<ParseKeys, `validation.${string}`>, MAX_LENGTHS)
}
