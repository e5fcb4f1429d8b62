import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import { HeroCard } from "@/components/ui/hero-card"
import { Icon, type IconName } from "@/components/ui/icon"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { OFFLINE_GRACE_DAYS } from "@/lib/subscription/entitlement"
import { FREE_ORDER_LIMIT } from "@/lib/subscription/feature-gate"
import { useStoreName } from "./use-store-name"

type LegalPageProps = { name: "terms" | "privacy"; icon: IconName }

export function LegalPage({ name, icon }: LegalPageProps) {
  const { t } = useTranslation()
  const sections = t(`legal.${name}.sections`, {
    returnObjects: true,
    store: useStoreName(),
    orderLimit: FREE_ORDER_LIMIT,
    graceDayCount: OFFLINE_GRACE_DAYS,
  })

  return (
    <Screen>
      <TitleBar leading="back" title={t(`legal.${name}.title`)} />
      <ScrollBody width="form">
        <HeroCard className="flex-row items-center gap-3.5">
          <Icon name={icon} size={32} color="accent" />
          <AppText weight="semibold" color="hero-foreground" className="flex-1">
            {t(`legal.${name}.summary`)}
          </AppText>
        </HeroCard>
        {/* Focusable, so that a hardware keyboard can scroll a page that has no controls. */}
        <ListCard tabIndex={0}>
          {Object.values(sections).map(({ title, body }) => (
            <View key={title} className="gap-1 py-4">
              <AppText role="heading" weight="semibold">
                {title}
              </AppText>
              <AppText color="foreground-muted">{body}</AppText>
            </View>
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  )
}
