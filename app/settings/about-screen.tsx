import Constants from "expo-constants"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppLogo } from "@/components/ui/app-logo"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import { ListRow } from "@/components/ui/list-row"
import { NoticeCard } from "@/components/ui/notice"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import type { StackScreenProps } from "../navigation/routes"

export function AboutScreen({ navigation }: StackScreenProps<"About">) {
  const { t } = useTranslation()
  return (
    <Screen>
      <TitleBar leading="back" title={t("settings.about")} />
      <ScrollBody width="form">
        <View className="items-center pt-2">
          <AppLogo size={88} />
        </View>
        <View className="pb-2">
          <AppText variant="title" align="center">
            {t("settings.appName")}
          </AppText>
          <AppText variant="label" color="foreground-muted" align="center">
            {t("settings.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <NoticeCard
          icon="shield-checkmark-outline"
          tone="success"
          title={t("settings.noDataCollected.title")}
          message={t("settings.noDataCollected.message")}
        />
        <ListCard>
          <ListRow
            icon="document-text-outline"
            label={t("legal.terms.title")}
            onPress={() => navigation.navigate("Terms")}
          />
          <ListRow
            icon="lock-closed-outline"
            label={t("legal.privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="text-outline"
            label={t("settings.licenses")}
            onPress={() => navigation.navigate("Licenses")}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  )
}
