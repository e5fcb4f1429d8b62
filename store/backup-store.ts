import { createStore, type StoreApi } from "zustand/vanilla"
import { waitForMilliseconds } from "@/lib/async"
import { createBackupFileName, MAX_BACKUP_BYTES, serializeBackup } from "@/lib/backup/backup-file"
import { mergeBackup, mergeSnapshot } from "@/lib/backup/merge-device-state"
import {
  parseFileWithProgress,
  type DocumentFileKind,
  type FileDefect,
} from "@/lib/backup/parse-backup"
import type { RecoveryFile, Snapshot } from "@/lib/backup/recovery-file-names"
import type { ShopDocument } from "@/lib/schema"
import { replaceShop, type BackupServices } from "./shop-replacement"
import type { ShopStore } from "./shop-store"
import type { SnapshotStore } from "./snapshot-store"

// Stored, so that the review survives the restart that a restored language can need.
const ORDER_NUMBER_REVIEW_KEY = "bakhiya:order-number-review"

type FailureReason =
  "cancelled" | "too_large" | "read_failed" | "snapshot_damaged" | "save_failed" | "share_failed"

export type BackupFailure =
  { ok: false; reason: FailureReason } | { ok: false; reason: "not_recognized"; defect: FileDefect }

type BackupResult = { ok: true } | BackupFailure
type ReadResult = { ok: true; document: ShopDocument } | BackupFailure

export type BackupProgress = {
  step: "exporting" | "validating" | "saving"
  /** From 0 to 1. Absent for a step whose length is unknown. */
  fraction?: number
}

export type BackupState = {
  progress: BackupProgress | null
  /** True from an import or a restore until the user has seen the next order number. */
  isOrderNumberReviewPending: boolean
  shareBackup: () => Promise<BackupResult>
  shareStorageDump: (file: RecoveryFile) => Promise<BackupResult>
  /** Lets the user pick a file and validates it. Changes nothing. */
  pickBackup: () => Promise<ReadResult>
  importBackup: (backup: ShopDocument) => Promise<BackupResult>
  restoreSnapshot: (snapshot: Snapshot) => Promise<BackupResult>
  /** Replaces unreadable storage with the empty defaults that the app started from. */
  startNewShop: () => Promise<BackupResult>
  loadOrderNumberReview: () => Promise<void>
  finishOrderNumberReview: () => Promise<void>
}

export type BackupStore = StoreApi<BackupState>

function createFailure(reason: FailureReason): BackupFailure {
  return { ok: false, reason }
}

// Losing ORDER_NUMBER_REVIEW_KEY only skips or repeats a prompt.
function ignoreStorageError(): null {
  return null
}

export function createBackupStore(
  shopStore: ShopStore,
  snapshotStore: SnapshotStore,
  services: BackupServices,
): BackupStore {
  const { storage, clock, files } = services
  let isTaskRunning = false

  return createStore<BackupState>()((set) => {
    /** Cancels `task` if another is running, as after a double tap. An error becomes `errorReason`. */
    async function runExclusiveTask<Result>(
      errorReason: FailureReason,
      task: () => Promise<Result>,
    ): Promise<Result | BackupFailure> {
      if (isTaskRunning) return createFailure("cancelled")
      isTaskRunning = true
      try {
        return await task()
      } catch {
        return createFailure(errorReason)
      } finally {
        isTaskRunning = false
        set({ progress: null })
      }
    }

    /** Lets the app render `progress` before a step that blocks the JavaScript thread. */
    function startStep(progress: BackupProgress): Promise<void> {
      set({ progress })
      return waitForMilliseconds(0)
    }

    async function readDocument(kind: DocumentFileKind, readText: () => Promise<string>) {
      await startStep({ step: "validating", fraction: 0 })
      return parseFileWithProgress(kind, await readText(), (fraction) =>
        set({ progress: { step: "validating", fraction } }),
      )
    }

    async function saveShop(
      createDocument: (current: ShopDocument) => ShopDocument,
    ): Promise<BackupResult> {
      await startStep({ step: "saving" })
      const isSaved = await replaceShop(shopStore, services, createDocument)
      if (isSaved && !shopStore.getState().document.onboardingStep) {
        set({ isOrderNumberReviewPending: true })
        await storage.setItem(ORDER_NUMBER_REVIEW_KEY, "pending").catch(ignoreStorageError)
      }
      await snapshotStore.getState().loadRecoveryFiles()
      return isSaved ? { ok: true } : createFailure("save_failed")
    }

    async function shareBackup(): Promise<BackupResult> {
      await startStep({ step: "exporting" })
      const now = clock.now()
      const json = serializeBackup(shopStore.getState().document, now)
      await files.shareJson(createBackupFileName(now), json)
      return { ok: true }
    }

    async function shareStorageDump({ fileName }: RecoveryFile): Promise<BackupResult> {
      await files.shareJson(fileName, await files.recoveryDirectory.readFile(fileName))
      return { ok: true }
    }

    async function pickBackup(): Promise<ReadResult> {
      const file = await files.pickFile()
      if (!file) return createFailure("cancelled")
      try {
        if (file.sizeBytes > MAX_BACKUP_BYTES) return createFailure("too_large")
        const result = await readDocument("backup", file.readText)
        return result.ok ? result : { ...result, reason: "not_recognized" }
      } finally {
        file.deleteCopy()
      }
    }

    async function restoreSnapshot(snapshot: Snapshot): Promise<BackupResult> {
      const readText = () => files.recoveryDirectory.readFile(snapshot.fileName)
      const result = await readDocument("snapshot", readText).catch(() => null)
      if (result?.ok) return saveShop((current) => mergeSnapshot(current, result.document))

      snapshotStore.getState().hideSnapshot(snapshot)
      return createFailure("snapshot_damaged")
    }

    return {
      progress: null,
      isOrderNumberReviewPending: false,
      shareBackup: () => runExclusiveTask("share_failed", shareBackup),
      shareStorageDump: (file) => runExclusiveTask("share_failed", () => shareStorageDump(file)),
      pickBackup: () => runExclusiveTask("read_failed", pickBackup),
      importBackup: (backup) =>
        runExclusiveTask("save_failed", () => saveShop((current) => mergeBackup(current, backup))),
      restoreSnapshot: (snapshot) =>
        runExclusiveTask("save_failed", () => restoreSnapshot(snapshot)),
      startNewShop: () => runExclusiveTask("save_failed", () => saveShop((defaults) => defaults)),
      loadOrderNumberReview: async () => {
        const value = await storage.getItem(ORDER_NUMBER_REVIEW_KEY).catch(ignoreStorageError)
        if (value !== null) set({ isOrderNumberReviewPending: true })
      },
      finishOrderNumberReview: async () => {
        set({ isOrderNumberReviewPending: false })
        await storage.multiRemove([ORDER_NUMBER_REVIEW_KEY]).catch(ignoreStorageError)
      },
    }
  })
}
