import { raiseOrderCounter } from "@/lib/backup/merge-device-state"
import { createStorageDumpFileName } from "@/lib/backup/recovery-file-names"
import { canSnapshotDocument } from "@/lib/backup/snapshot-policy"
import type { ShopDocument } from "@/lib/schema"
import type { Services } from "@/services/services"
import {
  listSnapshots,
  retainNewestSnapshot,
  writeSnapshot,
} from "@/services/storage/recovery-storage"
import { findIssuedOrderNumber, readStorageDump } from "@/services/storage/storage-dump"
import type { ShopStore } from "./shop-store"

export type BackupServices = Pick<Services, "storage" | "clock" | "files">

/** Copies the readable storage values to a file. Resolves with the highest order number in them. */
async function writeStorageDump({ storage, clock, files }: BackupServices): Promise<number> {
  const dump = await readStorageDump(storage)
  const fileName = createStorageDumpFileName(clock.now())
  await files.recoveryDirectory.writeFile(fileName, JSON.stringify(dump))
  return findIssuedOrderNumber(dump)
}

/**
 * Retains a copy of the stored shop, then replaces it with `createDocument(currentDocument)`.
 * Rejects if the copy fails and resolves with false if the save fails, with the shop unchanged.
 */
export async function replaceShop(
  shopStore: ShopStore,
  services: BackupServices,
  createDocument: (currentDocument: ShopDocument) => ShopDocument,
): Promise<boolean> {
  const { document, loadStatus, replaceDocument } = shopStore.getState()
  const directory = services.files.recoveryDirectory

  const dumpedOrderNumber = loadStatus === "failed" ? await writeStorageDump(services) : 0
  if (canSnapshotDocument(document)) {
    await writeSnapshot(directory, document, { createdAt: services.clock.now(), isRetained: true })
  } else {
    await retainNewestSnapshot(directory)
  }

  // After a failed read or a deleted database, only these files show which numbers were issued.
  const snapshots = await listSnapshots(directory)
  const issuedOrderNumber = Math.max(
    dumpedOrderNumber,
    ...snapshots.map((snapshot) => snapshot.nextOrderNumber - 1),
  )
  return replaceDocument((current) => raiseOrderCounter(createDocument(current), issuedOrderNumber))
}
