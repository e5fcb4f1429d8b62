import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import { createNativeFileService } from "./files"

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const files = createNativeFileService()

function getSharedFile(callIndex) {
  return new File(shareAsync.mock.calls[callIndex][0])
}

afterEach(() => {
  jest.restoreAllMocks()
  shareAsync.mockClear()
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete()
})

describe("sharing", () => {
  it("shares JSON as UTF-8 text", async () => {
    await files.shareJson("backup.json", '{"name":"علی"}')

    expect(await getSharedFile(0).text()).toBe('{"name":"علی"}')
  })

  it("shares an image as the bytes of its base64", async () => {
    await files.shareImage("receipt.png", "iVBORw==")

    expect([...(await getSharedFile(0).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47])
  })

  it("deletes the previous file of the same type", async () => {
    await files.shareJson("first.json", "{}")
    await files.shareJson("second.json", "{}")

    expect(getSharedFile(0).exists).toBe(false)
  })
})

describe("pickFile", () => {
  it("resolves with null if the user cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await files.pickFile()).toBeNull()
  })

  it("has the size of a file whose provider reports none", async () => {
    const copy = new File(Paths.cache, "picked")
    copy.write("12345")
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] })

    expect((await files.pickFile()).sizeBytes).toBe(5)
  })
})

describe("recoveryDirectory", () => {
  const directory = files.recoveryDirectory

  it.each([
    ["ios", "cache"],
    ["android", "document"],
  ])("on %s is in the %s directory", async (platform, parentName) => {
    jest.replaceProperty(Platform, "OS", platform)

    await directory.writeFile("a.json", "{}")

    expect(new File(Paths[parentName], "recovery", "a.json").exists).toBe(true)
  })

  it("reads a file by its new name after a rename", async () => {
    await directory.writeFile("a.json", "{}")

    await directory.renameFile("a.json", "b.json")

    expect(await directory.readFile("b.json")).toBe("{}")
  })

  it("lists the files that were written and not deleted", async () => {
    await directory.writeFile("a.json", "{}")
    await directory.writeFile("b.json", "{}")

    await directory.deleteFile("a.json")

    expect(await directory.listFileNames()).toEqual(["b.json"])
  })

  it("leaves no file after a failed write", async () => {
    jest.spyOn(File.prototype, "write").mockImplementation(function () {
      this.create()
      throw new Error("Disk full")
    })

    await expect(directory.writeFile("a.json", "{}")).rejects.toThrow("Disk full")

    expect(await directory.listFileNames()).toEqual([])
  })
})
