import { screen } from "@testing-library/react-native"
import { serializeBackup } from "@/lib/backup/backup-file"
import { pickBackupFile, pressAndFinishTask } from "@/test/backup-steps"
import { buildDocument, buildOrders } from "@/test/factories"
import { createPendingPromise } from "@/test/native-results"
import { openTab, pressButton, renderApp } from "@/test/render-app"

function createBackupText(profile = {}) {
  const document = buildDocument({ orders: buildOrders(3), profile })
  return serializeBackup(document, new Date("2027-01-03T06:00:00Z"))
}

async function openSettings(overrides = {}) {
  const app = await renderApp({ document: buildDocument({ orders: buildOrders(8), ...overrides }) })
  await openTab("Settings")
  return app
}

describe("export", () => {
  it("shows the age of the last export", async () => {
    await openSettings({ lastExportedAt: "2027-01-06T06:00:00.000Z" })

    expect(screen.getByRole("button", { name: /Export backup/ })).toHaveTextContent(/3 days ago/)
  })

  it.each([
    ["Yes, it’s saved", /Today/],
    ["Not yet", /Never/],
  ])("after the answer %p, shows the export date as %p", async (answer, expected) => {
    await openSettings()

    await pressAndFinishTask(/Export backup/)
    await pressButton(answer)

    expect(screen.getByRole("button", { name: /Export backup/ })).toHaveTextContent(expected)
  })

  it("reports a failure to share", async () => {
    const { services } = await openSettings()
    services.files.shareJson.mockRejectedValue(new Error("Disk full"))

    await pressAndFinishTask(/Export backup/)

    expect(screen.getByText("Could not share the file")).toBeOnTheScreen()
  })
})

describe("import", () => {
  it("shows progress while the file is read", async () => {
    const { services } = await openSettings()
    services.files.pickFile.mockResolvedValue({
      sizeBytes: 1,
      readText: () => createPendingPromise(),
    })

    await pressAndFinishTask("Import backup")

    expect(screen.getByRole("progressbar", { name: "Checking every record" })).toBeOnTheScreen()
  })

  it("compares the file with what it replaces", async () => {
    const { services } = await openSettings()

    await pickBackupFile(services, createBackupText({ shopName: "Old Shop" }))

    expect(screen.getByText("Old Shop · 3 Jan 2027")).toBeOnTheScreen()
    expect(screen.getByLabelText("Orders, Now: 8, Backup: 3")).toBeOnTheScreen()
  })

  it.each([
    ["Backup file not recognised", "{}"],
    ["Import this backup?", createBackupText()],
  ])("writes nothing if the user cancels at %p", async (title, text) => {
    const { services } = await openSettings()
    const storedValues = new Map(services.storage.values)

    await pickBackupFile(services, text)
    expect(screen.getByText(title)).toBeOnTheScreen()
    await pressAndFinishTask("Cancel")

    expect(services.storage.values).toEqual(storedValues)
  })

  it("retries a failed save without asking for the file again", async () => {
    const { services, readDocument } = await openSettings()
    await pickBackupFile(services, createBackupText())
    services.storage.maxWriteCount = 0
    await pressAndFinishTask("Replace my records")
    services.storage.maxWriteCount = Infinity

    await pressAndFinishTask("Try again")

    expect((await readDocument()).orders).toHaveLength(3)
  })
})

describe("the order number review", () => {
  async function importBackup(profile) {
    const app = await openSettings()
    await pickBackupFile(app.services, createBackupText(profile))
    await pressAndFinishTask("Replace my records")
    return app
  }

  it("shows a number above any that the device issued", async () => {
    await importBackup()

    expect(screen.getByText("#0009")).toBeOnTheScreen()
  })

  it("opens the field that raises the number", async () => {
    await importBackup()

    await pressButton("Raise the number")

    expect(screen.getByLabelText("Next order number")).toHaveDisplayValue("9")
  })

  it("does not return after a restart once it is answered", async () => {
    const { restartApp } = await importBackup()
    await pressButton("Keep this number")

    await restartApp()

    expect(screen.queryByText("Your shop is restored")).not.toBeOnTheScreen()
  })

  it("remains after the restart for an imported language is postponed", async () => {
    await importBackup({ language: "ur" })

    await pressButton("بعد میں")

    expect(screen.getByText("اگلا آرڈر نمبر")).toBeOnTheScreen()
  })

  it("returns after the restart for an imported language", async () => {
    const { services, restartApp } = await importBackup({ language: "ur" })

    await pressButton("ابھی دوبارہ کھولیں")
    services.layoutDirection.isRtl = true
    await restartApp()

    expect(screen.getByText("اگلا آرڈر نمبر")).toBeOnTheScreen()
  })
})
