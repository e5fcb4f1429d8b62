import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ImportBackupButton } from "@/components/backup/import-backup-button"
import { SnapshotOffer } from "@/components/backup/snapshot-offer"
import { LanguageOptions } from "@/components/settings/language-options"
import { AppLogo } from "@/components/ui/app-logo"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { ScrollBody } from "@/components/ui/screen"
import { en } from "@/locales/en"
import { ur } from "@/locales/ur"
import { useShopStore } from "@/providers/shop-provider"

export function LanguageStep() {
  const { t } = useTranslation()
  const setLanguage = useShopStore((state) => state.setLanguage)
  const setOnboardingStep = useShopStore((state) => state.setOnboardingStep)

  return (
    <ScrollBody
      width="form"
      footer={<Button label={t("onboarding.continue")} onPress={() => setOnboardingStep("shop")} />}
    >
      <View className="grow justify-center gap-3 px-2 pt-8">
        <SnapshotOffer />
        <AppLogo size={88} />
        <AppText role="heading" variant="display" className="mt-3">
          {t("onboarding.headline")}
        </AppText>
        <AppText color="foreground-muted">{t("onboarding.introduction")}</AppText>
        {/* In both languages, because the reader's language is not known yet. */}
        <View className="-mb-2 mt-2 flex-row flex-wrap items-center gap-x-2">
          <AppText weight="semibold">{en.onboarding.chooseLanguage}</AppText>
          <AppText variant="title" align="end" className="grow">
            {ur.onboarding.chooseLanguage}
          </AppText>
        </View>
        <LanguageOptions onSelect={setLanguage} />
        <ImportBackupButton />
      </View>
    </ScrollBody>
  )
}
