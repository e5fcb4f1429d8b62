import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ActionSheet } from "@/components/ui/action-sheet"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import { IconButton } from "@/components/ui/icon-button"
import { Tag } from "@/components/ui/tag"
import { Touchable } from "@/components/ui/touchable"
import { listTemplateFields } from "@/lib/measurements/template-fields"
import type { MeasurementTemplate } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useTemplateActions } from "./use-template-actions"

type TemplateRowProps = { template: MeasurementTemplate }

export function TemplateRow({ template }: TemplateRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { joinList, joinParts, translateTerm } = useFormatters()
  const actions = useTemplateActions(template)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const name = translateTerm(template.name)
  const labels = listTemplateFields(template).map((field) => translateTerm(field.label))

  return (
    <Card className="flex-row items-center pe-3">
      <Touchable
        onPress={() => navigation.navigate("TemplateEditor", { templateId: template.id })}
        className="flex-1 gap-1 px-4 py-3"
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText weight="semibold" className="shrink">
            {name}
          </AppText>
          {template.builtIn && <Tag label={t("templates.builtIn")} tone="primary" />}
        </View>
        <AppText variant="label" color="foreground-muted" numberOfLines={1}>
          {joinParts([t("templates.fieldCount", { count: labels.length }), joinList(labels)])}
        </AppText>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("templates.actionsFor", { name })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Card>
  )
}
