export function buildPickedFile(text, overrides = {}) {
  return {
    sizeBytes: Buffer.byteLength(text),
    readText: jest.fn(async () => text),
    deleteCopy: jest.fn(),
    ...overrides,
  }
}

function createFakeDirectory() {
  const textByFileName = new Map()

  function getText(fileName) {
    if (!textByFileName.has(fileName)) throw new Error(`File ${fileName} does not exist`)
    return textByFileName.get(fileName)
  }

  return {
    listFileNames: async () => [...textByFileName.keys()],
    readFile: async (fileName) => getText(fileName),
    writeFile: jest.fn(async (fileName, text) => void textByFileName.set(fileName, text)),
    deleteFile: async (fileName) => void textByFileName.delete(fileName),
    async renameFile(fileName, newFileName) {
      textByFileName.set(newFileName, getText(fileName))
      textByFileName.delete(fileName)
    },
  }
}

/** `pickFile` resolves as a cancelled picker until a test gives it a `buildPickedFile`. */
export function createFakeFileService() {
  return {
    shareJson: jest.fn(async () => {}),
    shareImage: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
    recoveryDirectory: createFakeDirectory(),
  }
}
