import { getExportDate } from "@/lib/backup/record-changes"
import { countRecords } from "@/lib/backup/record-counts"
import type { ShopDocument } from "@/lib/schema"
import { useBackupStore } from "@/providers/backup-provider"
import { useFormatters } from "@/providers/formatters-provider"
import { useFailureDialog } from "./use-failure-dialog"
import { useReplaceConfirmation } from "./use-replace-confirmation"

export function useBackupImport(): () => Promise<void> {
  const { formatDisplayDate, joinParts } = useFormatters()
  const showFailure = useFailureDialog()
  const confirmReplacement = useReplaceConfirmation()
  const pickBackup = useBackupStore((state) => state.pickBackup)
  const importBackup = useBackupStore((state) => state.importBackup)

  function formatCaption(backup: ShopDocument): string {
    const { shopName } = backup.profile
    const exportDate = getExportDate(backup)
    return exportDate ? joinParts([shopName, formatDisplayDate(exportDate, "full")]) : shopName
  }

  async function saveBackup(backup: ShopDocument): Promise<void> {
    const result = await importBackup(backup)
    if (!result.ok) await showFailure(result, () => saveBackup(backup))
  }

  return async function startImport(): Promise<void> {
    const result = await pickBackup()
    if (!result.ok) return showFailure(result, startImport)

    const isConfirmed = await confirmReplacement({
      action: "import",
      caption: formatCaption(result.document),
      counts: countRecords(result.document),
    })
    if (isConfirmed) await saveBackup(result.document)
  }
}
