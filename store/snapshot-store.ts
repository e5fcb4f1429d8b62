import { createStore, type StoreApi } from "zustand/vanilla"
import type { RecoveryFile, Snapshot } from "@/lib/backup/recovery-file-names"
import { isSnapshotDue } from "@/lib/backup/snapshot-policy"
import {
  deleteExpiredSnapshots,
  listSnapshots,
  listStorageDumps,
  retainNewestSnapshot,
  writeSnapshot,
} from "@/services/storage/recovery-storage"
import type { BackupServices } from "./shop-replacement"
import type { ShopStore } from "./shop-store"

export type SnapshotState = {
  /** Newest first. */
  snapshots: Snapshot[]
  storageDumps: RecoveryFile[]
  /** True if the last file operation failed, as it does on a full disk. */
  hasFileError: boolean
  loadRecoveryFiles: () => Promise<void>
  saveSnapshotIfDue: () => Promise<void>
  deleteRecoveryFile: (file: RecoveryFile) => Promise<void>
  /** Stops offering a snapshot that could not be restored, until the next launch. */
  hideSnapshot: (snapshot: Snapshot) => void
}

export type SnapshotStore = StoreApi<SnapshotState>

export function createSnapshotStore(
  shopStore: ShopStore,
  { clock, files }: BackupServices,
): SnapshotStore {
  const directory = files.recoveryDirectory
  const hiddenFileNames = new Set<string>()
  const isVisible = (snapshot: Snapshot) => !hiddenFileNames.has(snapshot.fileName)
  let baselineDocument = shopStore.getState().document

  // A deleted database looks like a fresh install, whose snapshots would rotate the old shop out.
  async function retainSnapshotOfLostShop(): Promise<void> {
    const { document, loadStatus } = shopStore.getState()
    if (loadStatus === "ready" && document.onboardingStep) await retainNewestSnapshot(directory)
  }

  async function writeDueSnapshot(): Promise<void> {
    const snapshots = await listSnapshots(directory)
    const { document } = shopStore.getState()
    const now = clock.now()
    if (!isSnapshotDue(document, { snapshots, baselineDocument }, now)) return

    await writeSnapshot(directory, document, { createdAt: now, isRetained: false })
    baselineDocument = document
    await deleteExpiredSnapshots(directory, now)
  }

  return createStore<SnapshotState>()((set, get) => {
    async function runAndListFiles(operation: () => Promise<void>): Promise<void> {
      // The existing snapshots are listed even if `operation` fails.
      const [{ status }] = await Promise.allSettled([operation()])
      try {
        const snapshots = (await listSnapshots(directory)).filter(isVisible)
        const storageDumps = await listStorageDumps(directory)
        set({ snapshots, storageDumps, hasFileError: status === "rejected" })
      } catch {
        set({ hasFileError: true })
      }
    }

    return {
      snapshots: [],
      storageDumps: [],
      hasFileError: false,
      loadRecoveryFiles: () => runAndListFiles(retainSnapshotOfLostShop),
      saveSnapshotIfDue: () => runAndListFiles(writeDueSnapshot),
      deleteRecoveryFile: (file) => runAndListFiles(() => directory.deleteFile(file.fileName)),
      hideSnapshot: (snapshot) => {
        hiddenFileNames.add(snapshot.fileName)
        set({ snapshots: get().snapshots.filter(isVisible) })
      },
    }
  })
}
