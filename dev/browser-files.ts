import { toByteArray } from "base64-js"
import { getDocumentAsync } from "expo-document-picker"
import type { FileService, PickedFile } from "@/services/files"

const RECOVERY_CACHE_NAME = "recovery"

/** Stands in for the share sheet. */
async function downloadFile(fileName: string, content: BlobPart): Promise<void> {
  const link = document.createElement("a")
  link.download = fileName
  link.href = URL.createObjectURL(new Blob([content]))
  link.click()
  URL.revokeObjectURL(link.href)
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false })
  const file = assets?.[0]?.file
  return file ? { sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => {} } : null
}

// Recovery files are in the Cache API, because a snapshot can exceed the quota of localStorage.

async function listFileNames(): Promise<string[]> {
  const cache = await caches.open(RECOVERY_CACHE_NAME)
  return (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1))
}

async function readFile(fileName: string): Promise<string> {
  const response = await caches.match(`/${fileName}`, { cacheName: RECOVERY_CACHE_NAME })
  if (!response) throw new Error(`File ${fileName} does not exist`)
  return response.text()
}

async function writeFile(fileName: string, text: string): Promise<void> {
  const cache = await caches.open(RECOVERY_CACHE_NAME)
  await cache.put(`/${fileName}`, new Response(text))
}

async function deleteFile(fileName: string): Promise<void> {
  const cache = await caches.open(RECOVERY_CACHE_NAME)
  await cache.delete(`/${fileName}`)
}

async function renameFile(fileName: string, newFileName: string): Promise<void> {
  await writeFile(newFileName, await readFile(fileName))
  await deleteFile(fileName)
}

export function createBrowserFileService(): FileService {
  return {
    shareJson: downloadFile,
    shareImage: (fileName, base64Png) =>
      downloadFile(fileName, new Uint8Array(toByteArray(base64Png))),
    pickFile,
    recoveryDirectory: { listFileNames, readFile, writeFile, renameFile, deleteFile },
  }
}
