import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { useDialog } from "@/components/ui/dialog"
import { showToast } from "@/components/ui/toast"
import type { MeasurementSet } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useSetFormatters } from "./use-set-formatters"

type DeleteSetButtonProps = { set: MeasurementSet; onDeleted: () => void }

export function DeleteSetButton({ set, onDeleted }: DeleteSetButtonProps) {
  const { t } = useTranslation()
  const showDialog = useDialog()
  const { translateTerm } = useFormatters()
  const { formatSetDate } = useSetFormatters()
  const deleteMeasurementSet = useShopStore((state) => state.deleteMeasurementSet)

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      icon: "trash-outline",
      title: t("measurements.delete.title"),
      message: t("measurements.delete.message", {
        templateName: translateTerm(set.templateName),
        date: formatSetDate(set),
      }),
      confirmLabel: t("measurements.delete.action"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    deleteMeasurementSet(set.id)
    onDeleted()
    showToast({ message: t("measurements.delete.done") })
  }

  return (
    <Button
      variant="danger-soft"
      icon="trash-outline"
      label={t("measurements.delete.action")}
      onPress={confirmDeletion}
    />
  )
}
