import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import { ListRow } from "@/components/ui/list-row"
import { GroupLabel } from "@/components/ui/section-header"
import { getExportDate } from "@/lib/backup/record-changes"
import { countDaysBetween, WEEK_LENGTH } from "@/lib/dates"
import { useSnapshotStore } from "@/providers/backup-provider"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"
import { useBackupExport } from "./use-backup-export"
import { useBackupImport } from "./use-backup-import"

function useExportDateLabel(): string {
  const { t } = useTranslation()
  const today = useToday()
  const { formatRelativeDate } = useFormatters()
  const exportDate = useShopStore((state) => getExportDate(state.document))
  if (!exportDate) return t("backup.neverExported")

  const dayCount = countDaysBetween(exportDate, today)
  const isInPastWeek = dayCount > 0 && dayCount < WEEK_LENGTH
  return isInPastWeek ? t("backup.daysAgo", { count: dayCount }) : formatRelativeDate(exportDate)
}

export function BackupSettings() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const exportBackup = useBackupExport()
  const importBackup = useBackupImport()
  const exportDateLabel = useExportDateLabel()
  const snapshotCount = useSnapshotStore((state) => state.snapshots.length)

  return (
    <>
      <GroupLabel title={t("backup.groupTitle")} />
      <ListCard>
        <ListRow
          icon="share-outline"
          label={t("backup.exportBackup")}
          value={exportDateLabel}
          onPress={exportBackup}
        />
        <ListRow icon="download-outline" label={t("backup.importBackup")} onPress={importBackup} />
        <ListRow
          icon="time-outline"
          label={t("backup.snapshots.title")}
          value={snapshotCount > 0 ? String(snapshotCount) : undefined}
          onPress={() => navigation.navigate("Snapshots")}
        />
      </ListCard>
      <AppText variant="caption" color="foreground-muted" className="-mt-1 px-1">
        {t("backup.groupNote")}
      </AppText>
    </>
  )
}
