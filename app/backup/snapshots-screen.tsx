import { useTranslation } from "react-i18next"
import { FOLDED_CLOTH_ILLUSTRATION } from "@/components/backup/backup-illustrations"
import { RetainedSnapshotGroup, StorageDumpGroup } from "@/components/backup/retained-file-groups"
import { SnapshotGroup } from "@/components/backup/snapshot-group"
import { useBackupExport } from "@/components/backup/use-backup-export"
import { useSnapshotRestore } from "@/components/backup/use-snapshot-restore"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { NoticeBanner } from "@/components/ui/notice"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TextButton } from "@/components/ui/text-button"
import { TitleBar } from "@/components/ui/title-bar"
import { useSnapshotStore } from "@/providers/backup-provider"

export function SnapshotsScreen() {
  const { t } = useTranslation()
  const exportBackup = useBackupExport()
  const { restoreAfterConfirmation } = useSnapshotRestore()
  const snapshots = useSnapshotStore((state) => state.snapshots)
  const hasFileError = useSnapshotStore((state) => state.hasFileError)
  const saveSnapshotIfDue = useSnapshotStore((state) => state.saveSnapshotIfDue)

  return (
    <Screen>
      <TitleBar leading="back" title={t("backup.snapshots.title")} />
      <ScrollBody width="form">
        {hasFileError && (
          <NoticeBanner
            icon="alert-circle-outline"
            tone="danger"
            message={t("backup.snapshots.fileError")}
          >
            <TextButton label={t("common.tryAgain")} onPress={saveSnapshotIfDue} />
          </NoticeBanner>
        )}
        {snapshots.length > 0 ? (
          <NoticeBanner
            icon="information-circle-outline"
            tone="primary"
            message={t("backup.snapshots.introduction")}
          />
        ) : (
          <EmptyState
            illustration={FOLDED_CLOTH_ILLUSTRATION}
            title={t("backup.snapshots.emptyTitle")}
            message={t("backup.snapshots.emptyMessage")}
          >
            <Button label={t("backup.exportBackup")} icon="share-outline" onPress={exportBackup} />
          </EmptyState>
        )}
        <SnapshotGroup
          title={t("backup.snapshots.rotating")}
          snapshots={snapshots.filter((snapshot) => !snapshot.isRetained)}
          onSelect={restoreAfterConfirmation}
        />
        <RetainedSnapshotGroup />
        <StorageDumpGroup />
      </ScrollBody>
    </Screen>
  )
}
