import { useState } from "react"
import { useController, useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { FormTextField } from "@/components/ui/form-text-field"
import { TextButton } from "@/components/ui/text-button"
import type { ShopFormValues } from "@/lib/settings/shop-form"
import { useServices } from "@/providers/services-provider"
import { ShopLogo } from "./shop-logo"

function LogoField() {
  const { t } = useTranslation()
  const { images } = useServices()
  const shopName = useWatch<ShopFormValues, "shopName">({ name: "shopName" })
  const { value: logoUri, onChange } = useController<ShopFormValues, "logoUri">({
    name: "logoUri",
  }).field
  const [pickStatus, setPickStatus] = useState<"idle" | "picking" | "failed">("idle")

  async function pickLogo() {
    setPickStatus("picking")
    try {
      const pickedUri = await images.pickLogo()
      if (pickedUri) onChange(pickedUri)
      setPickStatus("idle")
    } catch {
      setPickStatus("failed")
    }
  }

  return (
    <Field
      label={t("profile.logo")}
      error={pickStatus === "failed" ? t("profile.logoUnreadable") : undefined}
    >
      <View className="flex-row flex-wrap items-center gap-4">
        <ShopLogo isLarge shopName={shopName} logoUri={logoUri} />
        <Button
          variant="soft"
          size="small"
          icon="image-outline"
          label={logoUri ? t("profile.replaceLogo") : t("profile.addLogo")}
          isBusy={pickStatus === "picking"}
          onPress={pickLogo}
        />
        {logoUri !== "" && (
          <TextButton color="danger" label={t("profile.removeLogo")} onPress={() => onChange("")} />
        )}
      </View>
    </Field>
  )
}

/** The fields of `shopFormSchema`. Needs a `FormProvider` above it. */
export function ShopFields() {
  const { t } = useTranslation()
  const { control } = useFormContext<ShopFormValues>()
  return (
    <>
      <FormTextField
        control={control}
        name="shopName"
        label={t("profile.shopName")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t("profile.address")}
        autoCapitalize="words"
        multiline
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("profile.phone")}
        keyboardType="phone-pad"
      />
      <LogoField />
    </>
  )
}
