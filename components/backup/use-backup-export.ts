import { useTranslation } from "react-i18next"
import { useDialog } from "@/components/ui/dialog"
import { showToast } from "@/components/ui/toast"
import { useBackupStore } from "@/providers/backup-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useFailureDialog } from "./use-failure-dialog"

export function useBackupExport(): () => Promise<void> {
  const { t } = useTranslation()
  const showDialog = useDialog()
  const showFailure = useFailureDialog()
  const shareBackup = useBackupStore((state) => state.shareBackup)
  const recordExport = useShopStore((state) => state.recordExport)

  return async function exportBackup(): Promise<void> {
    const result = await shareBackup()
    if (!result.ok) return showFailure(result, exportBackup)

    // The share sheet does not report a cancellation, so only the user knows the outcome.
    const isSaved = await showDialog({
      icon: "cloud-done-outline",
      title: t("backup.export.title"),
      message: t("backup.export.message"),
      confirmLabel: t("backup.export.confirm"),
      cancelLabel: t("backup.export.cancel"),
    })
    if (!isSaved) return
    recordExport()
    showToast({ message: t("backup.export.done") })
  }
}
