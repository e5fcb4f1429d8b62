import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"

const TEMPORARY_FILE_NAME = "incomplete.tmp"

const SHARED_FILE_TYPES = {
  json: { directoryName: "shared-json", mimeType: "application/json", encoding: "utf8" },
  png: { directoryName: "shared-png", mimeType: "image/png", encoding: "base64" },
} as const

export type PickedFile = {
  sizeBytes: number
  readText(): Promise<string>
  /** Deletes the app's temporary copy. The user's file is untouched. */
  deleteCopy(): void
}

/** A flat directory of text files that is private to the app. */
export type PrivateDirectory = {
  listFileNames(): Promise<string[]>
  readFile(fileName: string): Promise<string>
  /** `fileName` exists only once all of `text` is written. */
  writeFile(fileName: string, text: string): Promise<void>
  renameFile(fileName: string, newFileName: string): Promise<void>
  deleteFile(fileName: string): Promise<void>
}

export type FileService = {
  /** Resolves when the share sheet closes, which does not report whether the user cancelled. */
  shareJson(fileName: string, json: string): Promise<void>
  shareImage(fileName: string, base64Png: string): Promise<void>
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>
  /** Holds snapshots and storage dumps. */
  recoveryDirectory: PrivateDirectory
}

async function shareFile(
  type: keyof typeof SHARED_FILE_TYPES,
  fileName: string,
  content: string,
): Promise<void> {
  const { directoryName, mimeType, encoding } = SHARED_FILE_TYPES[type]
  // The receiving app can read a file after the sheet closes, so it stays until the next share.
  const directory = new Directory(Paths.cache, directoryName)
  if (directory.exists) directory.delete()
  directory.create()

  const file = new File(directory, fileName)
  file.write(content, { encoding })
  await shareAsync(file.uri, { mimeType })
}

async function pickFile(): Promise<PickedFile | null> {
  // Messaging apps change a file's name and MIME type, so every type is offered.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })
  const asset = assets?.[0]
  if (!asset) return null

  // Android providers can omit `asset.size`. The size of the copy is always known.
  const file = new File(asset.uri)
  return { sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => file.delete() }
}

function openRecoveryDirectory(): Directory {
  // iOS uploads the document directory to iCloud, and records must stay on the device.
  const directory = new Directory(Platform.OS === "ios" ? Paths.cache : Paths.document, "recovery")
  directory.create({ idempotent: true })
  return directory
}

function openRecoveryFile(fileName: string): File {
  return new File(openRecoveryDirectory(), fileName)
}

// Synchronous throughout, so that two writes cannot share the temporary file.
async function writeRecoveryFile(fileName: string, text: string): Promise<void> {
  const temporaryFile = openRecoveryFile(TEMPORARY_FILE_NAME)
  try {
    temporaryFile.write(text)
  } catch (error) {
    // On a full disk, a partial file would hold the space that the next save needs.
    if (temporaryFile.exists) temporaryFile.delete()
    throw error
  }
  temporaryFile.moveSync(openRecoveryFile(fileName), { overwrite: true })
}

export function createNativeFileService(): FileService {
  return {
    shareJson: (fileName, json) => shareFile("json", fileName, json),
    shareImage: (fileName, base64Png) => shareFile("png", fileName, base64Png),
    pickFile,
    recoveryDirectory: {
      listFileNames: async () =>
        openRecoveryDirectory()
          .list()
          .map((entry) => entry.name),
      readFile: async (fileName) => openRecoveryFile(fileName).text(),
      writeFile: writeRecoveryFile,
      renameFile: async (fileName, newFileName) => openRecoveryFile(fileName).rename(newFileName),
      deleteFile: async (fileName) => openRecoveryFile(fileName).delete(),
    },
  }
}
