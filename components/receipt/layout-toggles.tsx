import { useTranslation } from "react-i18next"
import { Pressable, Switch, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import type { BusinessProfile, ReceiptLayout } from "@/lib/schema"
import { useShopStore } from "@/providers/shop-provider"
import { useColors } from "@/providers/theme-provider"

type LayoutToggleProps = {
  name: Exclude<keyof ReceiptLayout, "footer">
  /** The optional profile field that the toggle shows. */
  profileField?: keyof BusinessProfile
}

const TOGGLES: LayoutToggleProps[] = [
  { name: "showLogo", profileField: "logoUri" },
  { name: "showAddress", profileField: "address" },
  { name: "showPhone", profileField: "phone" },
  { name: "showItems" },
  { name: "showPayments" },
  { name: "showMeasurementsOnSlip" },
]

function LayoutToggle({ name, profileField }: LayoutToggleProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const isOn = useShopStore((state) => state.document.receiptLayout[name])
  const profile = useShopStore((state) => state.document.profile)
  const updateReceiptLayout = useShopStore((state) => state.updateReceiptLayout)
  const label = t(`receipt.layout.toggle.${name}`)
  const hint = profileField && !profile[profileField] ? t("receipt.layout.notAdded") : undefined

  function setIsOn(value: boolean) {
    updateReceiptLayout({ [name]: value })
  }

  return (
    <View className="flex-row items-center gap-3">
      {/* Extends the touch target to the label. A screen reader uses the switch itself. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => setIsOn(!isOn)}
        className="min-h-12 flex-1 justify-center py-2 active:opacity-60"
      >
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="label" color="foreground-muted">
            {hint}
          </AppText>
        )}
      </Pressable>
      <View>
        <Switch
          aria-label={label}
          accessibilityHint={hint}
          value={isOn}
          onValueChange={setIsOn}
          trackColor={{ false: colors["input-border"], true: colors.primary }}
          thumbColor={colors.paper}
        />
      </View>
    </View>
  )
}

export function LayoutToggles() {
  return (
    <ListCard>
      {TOGGLES.map((toggle) => (
        <LayoutToggle key={toggle.name} {...toggle} />
      ))}
    </ListCard>
  )
}
