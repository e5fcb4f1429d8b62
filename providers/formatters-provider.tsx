import { useMemo, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { createFormatters, type Formatters } from "@/lib/formatters"
import { createRequiredContext } from "./create-required-context"
import { useShopStore } from "./shop-provider"
import { useToday } from "./today-provider"

const [FormattersContext, useFormatters] = createRequiredContext<Formatters>("FormattersProvider")

export { useFormatters }

export function FormattersProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const today = useToday()
  const { language, currency, callingCode } = useShopStore((state) => state.document.profile)
  const formatters = useMemo(
    () => createFormatters({ language, currency, callingCode, t, today }),
    [language, currency, callingCode, t, today],
  )
  return <FormattersContext value={formatters}>{children}</FormattersContext>
}
