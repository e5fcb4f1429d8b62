import { countRecords } from "@/lib/backup/record-counts"
import {
  createSnapshotFileName,
  parseSnapshotFileName,
  parseStorageDumpFileName,
  type RecoveryFile,
  type Snapshot,
} from "@/lib/backup/recovery-file-names"
import { listExpiredSnapshots } from "@/lib/backup/snapshot-policy"
import type { ShopDocument } from "@/lib/schema"
import { selectNextOrderNumber } from "@/lib/selectors"
import type { PrivateDirectory } from "../files"

async function listFilesNewestFirst<File extends RecoveryFile>(
  directory: PrivateDirectory,
  parseFileName: (fileName: string) => File | null,
): Promise<File[]> {
  const fileNames = await directory.listFileNames()
  return fileNames
    .flatMap((fileName) => parseFileName(fileName) ?? [])
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime())
}

export function listSnapshots(directory: PrivateDirectory): Promise<Snapshot[]> {
  return listFilesNewestFirst(directory, parseSnapshotFileName)
}

export function listStorageDumps(directory: PrivateDirectory): Promise<RecoveryFile[]> {
  return listFilesNewestFirst(directory, parseStorageDumpFileName)
}

export function writeSnapshot(
  directory: PrivateDirectory,
  document: ShopDocument,
  options: Pick<Snapshot, "createdAt" | "isRetained">,
): Promise<void> {
  const fileName = createSnapshotFileName({
    ...options,
    counts: countRecords(document),
    nextOrderNumber: selectNextOrderNumber(document),
  })
  return directory.writeFile(fileName, JSON.stringify(document))
}

export async function deleteExpiredSnapshots(
  directory: PrivateDirectory,
  now: Date,
): Promise<void> {
  for (const { fileName } of listExpiredSnapshots(await listSnapshots(directory), now)) {
    await directory.deleteFile(fileName)
  }
}

/** Exempts the newest snapshot, if there is one, from rotation. */
export async function retainNewestSnapshot(directory: PrivateDirectory): Promise<void> {
  const [snapshot] = await listSnapshots(directory)
  if (!snapshot || snapshot.isRetained) return
  const retainedFileName = createSnapshotFileName({ ...snapshot, isRetained: true })
  await directory.renameFile(snapshot.fileName, retainedFileName)
}
