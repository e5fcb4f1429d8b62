import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { ORDER_BOOK_ILLUSTRATION } from "./order-illustrations"

/** Replaces a screen whose order was deleted from a screen above it. */
export function MissingOrder() {
  const { t } = useTranslation()
  return (
    <Screen>
      <TitleBar leading="back" />
      <EmptyState
        illustration={ORDER_BOOK_ILLUSTRATION}
        title={t("orderDetail.missing.title")}
        message={t("orderDetail.missing.message")}
      />
    </Screen>
  )
}
