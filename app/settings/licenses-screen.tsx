import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import { Icon } from "@/components/ui/icon"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { Touchable } from "@/components/ui/touchable"
import fontLicenses from "@/lib/settings/font-licenses.json"
import { useServices } from "@/providers/services-provider"

type LicenseCardProps = { license: (typeof fontLicenses)[number] }

/** The fonts under one license, then its full text on request. Both stay in English. */
function LicenseCard({ license }: LicenseCardProps) {
  const [isExpanded, setIsExpanded] = useState(false)
  // English paragraphs stay on the left in a right-to-left layout.
  const paragraphAlign = useServices().layoutDirection.isRtl ? "end" : "start"
  return (
    <ListCard>
      {license.fonts.map(({ name, copyright }) => (
        <View key={name} accessible className="py-3">
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="label" color="foreground-muted">
            {copyright}
          </AppText>
        </View>
      ))}
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 py-2"
      >
        <AppText variant="label" weight="semibold" color="primary" className="flex-1">
          {license.name}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="primary" />
      </Touchable>
      {isExpanded && (
        <View className="gap-3 py-4">
          {license.paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="label" align={paragraphAlign} selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </ListCard>
  )
}

export function LicensesScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <TitleBar leading="back" title={t("settings.licenses")} />
      <ScrollBody>
        <AppText color="foreground-muted" className="px-1">
          {t("settings.licensesIntroduction")}
        </AppText>
        {fontLicenses.map((license) => (
          <LicenseCard key={license.name} license={license} />
        ))}
      </ScrollBody>
    </Screen>
  )
}
