import { useTranslation } from "react-i18next"
import { useServices } from "@/providers/services-provider"

/** Returns the name of the store that sells the subscription, as written inside a sentence. */
export function useStoreName(): string {
  const { t } = useTranslation()
  const { storeId } = useServices().billing
  return t(`subscription.storeName.${storeId}`)
}
