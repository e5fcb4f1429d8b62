import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { NoticeBanner } from "@/components/ui/notice"
import { TextButton } from "@/components/ui/text-button"
import { getExportDate, isBackupDue } from "@/lib/backup/record-changes"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"
import { useBackupExport } from "./use-backup-export"

export function BackupReminder() {
  const { t } = useTranslation()
  const today = useToday()
  const { formatDisplayDate } = useFormatters()
  const exportBackup = useBackupExport()
  const document = useShopStore((state) => state.document)
  const isDue = useMemo(() => isBackupDue(document, today), [document, today])
  if (!isDue) return null

  const exportDate = getExportDate(document)
  const message = exportDate
    ? t("backup.reminder.lastExported", { date: formatDisplayDate(exportDate) })
    : t("backup.reminder.neverExported")
  return (
    <NoticeBanner icon="cloud-upload-outline" tone="warning" message={message}>
      <TextButton label={t("backup.reminder.action")} onPress={exportBackup} />
    </NoticeBanner>
  )
}
