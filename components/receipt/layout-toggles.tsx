import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/card"
import type { BusinessProfile, ReceiptLayout } from "@/lib/schema"
import { useShopStore } from "@/providers/shop-provider"
import { SwitchRow } from "./switch-row"

type LayoutToggle = {
  name: Exclude<keyof ReceiptLayout, "footer">
  /** The optional profile field that the toggle shows. */
  profileField?: keyof BusinessProfile
}

const TOGGLES: LayoutToggle[] = [
  { name: "showLogo", profileField: "logoUri" },
  { name: "showAddress", profileField: "address" },
  { name: "showPhone", profileField: "phone" },
  { name: "showItems" },
  { name: "showPayments" },
  { name: "showMeasurementsOnSlip" },
]

export function LayoutToggles() {
  const { t } = useTranslation()
  const layout = useShopStore((state) => state.document.receiptLayout)
  const profile = useShopStore((state) => state.document.profile)
  const updateReceiptLayout = useShopStore((state) => state.updateReceiptLayout)

  return (
    <ListCard>
      {TOGGLES.map(({ name, profileField }) => (
        <SwitchRow
          key={name}
          label={t(`receipt.layout.toggle.${name}`)}
          description={
            profileField && !profile[profileField] ? t("receipt.layout.notAdded") : undefined
          }
          isOn={layout[name]}
          onChange={(isOn) => updateReceiptLayout({ [name]: isOn })}
        />
      ))}
    </ListCard>
  )
}
