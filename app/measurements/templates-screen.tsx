import { useTranslation } from "react-i18next"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import { TemplateRow } from "@/components/templates/template-row"
import { AppText } from "@/components/ui/app-text"
import { FloatingButton } from "@/components/ui/floating-button"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function TemplatesScreen({ navigation }: StackScreenProps<"Templates">) {
  const { t } = useTranslation()
  const { isLocked, runWithAccess } = useFeatureGate("custom_template")
  const templates = useShopStore((state) => state.document.templates)
  const customTemplates = templates.filter((template) => !template.builtIn)
  const builtInTemplates = templates.filter((template) => template.builtIn)

  return (
    <Screen>
      <TitleBar leading="back" title={t("templates.title")} />
      <ScrollBody hasFloatingButton>
        <AppText variant="label" color="foreground-muted">
          {t("templates.intro")}
        </AppText>
        {[...customTemplates, ...builtInTemplates].map((template) => (
          <TemplateRow key={template.id} template={template} />
        ))}
      </ScrollBody>
      <FloatingButton
        icon="add"
        label={t("templates.newTemplate")}
        isLocked={isLocked}
        onPress={() => runWithAccess(() => navigation.navigate("TemplateEditor", {}))}
      />
    </Screen>
  )
}
