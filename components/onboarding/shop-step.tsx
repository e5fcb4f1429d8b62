import { valibotResolver } from "@hookform/resolvers/valibot"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ShopFields } from "@/components/settings/shop-fields"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { FormBody } from "@/components/ui/screen"
import { useBackButton } from "@/components/ui/use-back-button"
import { useDiscardConfirmation } from "@/components/ui/use-unsaved-changes-guard"
import { createShopFormValues, shopFormSchema } from "@/lib/settings/shop-form"
import { useShopStore } from "@/providers/shop-provider"

export function ShopStep() {
  const { t } = useTranslation()
  const confirmDiscard = useDiscardConfirmation()
  const profile = useShopStore((state) => state.document.profile)
  const updateProfile = useShopStore((state) => state.updateProfile)
  const setOnboardingStep = useShopStore((state) => state.setOnboardingStep)
  const form = useForm({
    resolver: valibotResolver(shopFormSchema),
    defaultValues: createShopFormValues(profile),
  })
  const { isDirty } = form.formState

  async function returnToLanguageStep() {
    if (!isDirty || (await confirmDiscard())) setOnboardingStep("language")
  }

  useBackButton(returnToLanguageStep)

  const submitForm = form.handleSubmit((values) => {
    updateProfile(values)
    setOnboardingStep(undefined)
  })

  return (
    <FormProvider {...form}>
      <View className="px-4 py-3">
        <IconButton icon="chevron-back" label={t("common.back")} onPress={returnToLanguageStep} />
      </View>
      <FormBody footer={<Button label={t("onboarding.finish")} onPress={submitForm} />}>
        <View className="mb-2 gap-1">
          <AppText role="heading" variant="title">
            {t("onboarding.shopTitle")}
          </AppText>
          <AppText color="foreground-muted">{t("onboarding.shopIntroduction")}</AppText>
        </View>
        <ShopFields />
      </FormBody>
    </FormProvider>
  )
}
