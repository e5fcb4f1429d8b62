import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { ListCard } from "@/components/ui/card"
import { useDialog } from "@/components/ui/dialog"
import { ListRow } from "@/components/ui/list-row"
import { GroupLabel } from "@/components/ui/section-header"
import type { RecoveryFile, Snapshot } from "@/lib/backup/recovery-file-names"
import { useBackupStore, useSnapshotStore } from "@/providers/backup-provider"
import { SnapshotGroup } from "./snapshot-group"
import { useBackupFormatters } from "./use-backup-formatters"
import { useFailureDialog } from "./use-failure-dialog"
import { useSnapshotRestore } from "./use-snapshot-restore"

type FileMenuProps = { file: RecoveryFile; mainAction: SheetAction; onClose: () => void }

/** Offers `mainAction` and Delete, because rotation never deletes `file`. */
function FileMenu({ file, mainAction, onClose }: FileMenuProps) {
  const { t } = useTranslation()
  const showDialog = useDialog()
  const deleteRecoveryFile = useSnapshotStore((state) => state.deleteRecoveryFile)
  const date = useBackupFormatters().formatDateTime(file.createdAt)

  async function deleteAfterConfirmation() {
    const isConfirmed = await showDialog({
      icon: "trash-outline",
      title: t("backup.snapshots.deleteTitle"),
      message: t("backup.snapshots.deleteMessage", { date }),
      confirmLabel: t("backup.snapshots.delete"),
      isDestructive: true,
    })
    if (isConfirmed) await deleteRecoveryFile(file)
  }

  const deleteAction: SheetAction = {
    icon: "trash-outline",
    label: t("backup.snapshots.delete"),
    isDestructive: true,
    onPress: deleteAfterConfirmation,
  }
  return <ActionSheet title={date} actions={[mainAction, deleteAction]} onClose={onClose} />
}

export function RetainedSnapshotGroup() {
  const { t } = useTranslation()
  const { restoreAfterConfirmation } = useSnapshotRestore()
  const snapshots = useSnapshotStore((state) => state.snapshots)
  const [selectedSnapshot, setSelectedSnapshot] = useState<Snapshot | null>(null)

  return (
    <>
      <SnapshotGroup
        title={t("backup.snapshots.retained")}
        snapshots={snapshots.filter((snapshot) => snapshot.isRetained)}
        onSelect={setSelectedSnapshot}
      />
      {selectedSnapshot && (
        <FileMenu
          file={selectedSnapshot}
          mainAction={{
            icon: "time-outline",
            label: t("backup.restore"),
            onPress: () => restoreAfterConfirmation(selectedSnapshot),
          }}
          onClose={() => setSelectedSnapshot(null)}
        />
      )}
    </>
  )
}

export function StorageDumpGroup() {
  const { t } = useTranslation()
  const { formatDateTime } = useBackupFormatters()
  const showFailure = useFailureDialog()
  const storageDumps = useSnapshotStore((state) => state.storageDumps)
  const shareStorageDump = useBackupStore((state) => state.shareStorageDump)
  const [selectedFile, setSelectedFile] = useState<RecoveryFile | null>(null)

  async function shareFile(file: RecoveryFile): Promise<void> {
    const result = await shareStorageDump(file)
    if (!result.ok) await showFailure(result, () => shareFile(file))
  }

  if (storageDumps.length === 0) return null
  return (
    <>
      <GroupLabel title={t("backup.snapshots.storageDumps")} />
      <ListCard>
        {storageDumps.map((file) => (
          <ListRow
            key={file.fileName}
            icon="construct-outline"
            label={formatDateTime(file.createdAt)}
            description={t("backup.snapshots.storageDumpDescription")}
            onPress={() => setSelectedFile(file)}
          />
        ))}
      </ListCard>
      {selectedFile && (
        <FileMenu
          file={selectedFile}
          mainAction={{
            icon: "share-outline",
            label: t("backup.snapshots.share"),
            onPress: () => shareFile(selectedFile),
          }}
          onClose={() => setSelectedFile(null)}
        />
      )}
    </>
  )
}
