import type { Snapshot } from "@/lib/backup/recovery-file-names"
import { useBackupStore } from "@/providers/backup-provider"
import { useBackupFormatters } from "./use-backup-formatters"
import { useFailureDialog } from "./use-failure-dialog"
import { useReplaceConfirmation } from "./use-replace-confirmation"

type SnapshotRestore = {
  restoreImmediately: (snapshot: Snapshot) => Promise<void>
  restoreAfterConfirmation: (snapshot: Snapshot) => Promise<void>
}

export function useSnapshotRestore(): SnapshotRestore {
  const { formatDateTime } = useBackupFormatters()
  const showFailure = useFailureDialog()
  const confirmReplacement = useReplaceConfirmation()
  const restoreSnapshot = useBackupStore((state) => state.restoreSnapshot)

  async function restoreImmediately(snapshot: Snapshot): Promise<void> {
    const result = await restoreSnapshot(snapshot)
    if (!result.ok) await showFailure(result, () => restoreImmediately(snapshot))
  }

  async function restoreAfterConfirmation(snapshot: Snapshot): Promise<void> {
    const isConfirmed = await confirmReplacement({
      action: "restore",
      caption: formatDateTime(snapshot.createdAt),
      counts: snapshot.counts,
    })
    if (isConfirmed) await restoreImmediately(snapshot)
  }

  return { restoreImmediately, restoreAfterConfirmation }
}
