import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { useFeatureGate } from "@/components/subscription/use-feature-gate"
import type { SheetAction } from "@/components/ui/action-sheet"
import { useDialog } from "@/components/ui/dialog"
import { showToast } from "@/components/ui/toast"
import { findById } from "@/lib/collections"
import { createBuiltInTemplates } from "@/lib/measurements/built-in-templates"
import type { MeasurementTemplate } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"

const ICONS = { reset: "refresh-outline", delete: "trash-outline" } as const

/** Returns the menu of `template`. A built-in template is reset instead of deleted. */
export function useTemplateActions(template: MeasurementTemplate): SheetAction[] {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showDialog = useDialog()
  const { translateTerm } = useFormatters()
  const { isLocked, runWithAccess } = useFeatureGate("custom_template")
  const saveTemplate = useShopStore((state) => state.saveTemplate)
  const deleteTemplate = useShopStore((state) => state.deleteTemplate)

  function resetTemplate() {
    const original = findById(createBuiltInTemplates(template.createdAt), template.id)
    if (original) saveTemplate(original)
  }

  function createConfirmedAction(kind: keyof typeof ICONS, applyChange: () => void): SheetAction {
    async function confirmChange() {
      const isConfirmed = await showDialog({
        icon: ICONS[kind],
        title: t(`templates.${kind}.title`, { name: translateTerm(template.name) }),
        message: t(`templates.${kind}.message`),
        confirmLabel: t(`templates.${kind}.action`),
        isDestructive: true,
      })
      if (!isConfirmed) return
      applyChange()
      showToast({ message: t(`templates.${kind}.done`) })
    }
    const label = t(`templates.${kind}.action`)
    return { icon: ICONS[kind], label, isDestructive: true, onPress: confirmChange }
  }

  return [
    {
      icon: "create-outline",
      label: t("templates.edit"),
      onPress: () => navigation.navigate("TemplateEditor", { templateId: template.id }),
    },
    {
      icon: "copy-outline",
      label: t("templates.duplicate"),
      isLocked,
      onPress: () =>
        runWithAccess(() =>
          navigation.navigate("TemplateEditor", { sourceTemplateId: template.id }),
        ),
    },
    template.builtIn
      ? createConfirmedAction("reset", resetTemplate)
      : createConfirmedAction("delete", () => deleteTemplate(template.id)),
  ]
}
