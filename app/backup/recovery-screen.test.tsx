import { screen } from "@testing-library/react-native"
import { serializeBackup } from "@/lib/backup/backup-file"
import { pickBackupFile, pressAndFinishTask } from "@/test/backup-steps"
import { corruptStoredOrders, seedSnapshot } from "@/test/backup-stores"
import { buildDocument, buildOrders, NOW } from "@/test/factories"
import { createFakeServices } from "@/test/fake-services"
import { advanceTime, pressButton, renderApp } from "@/test/render-app"

const TOAST_TEXT = "Could not read your saved records"

async function renderUnreadableShop({ isRtl = false } = {}) {
  const services = await createFakeServices({ document: buildDocument({ orders: buildOrders(5) }) })
  await seedSnapshot(services, buildDocument({ orders: buildOrders(4) }))
  const intactEntries = [...services.storage.values]
  corruptStoredOrders(services.storage)
  services.storage.writeCount = 0
  services.layoutDirection.isRtl = isRtl
  return {
    ...(await renderApp({ services })),
    repairStorage: () => services.storage.multiSet(intactEntries),
  }
}

it("shows a toast", async () => {
  await renderUnreadableShop()

  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen()
})

it("is in Urdu for a mirrored shop on an English device", async () => {
  await renderUnreadableShop({ isRtl: true })

  expect(screen.getByText("آپ کا ریکارڈ نہیں کھلا")).toBeOnTheScreen()
})

it("writes no key until the user confirms a recovery", async () => {
  const { services } = await renderUnreadableShop()

  await pressButton("Try again")
  await pressButton("Start a new shop")
  await pressAndFinishTask("Cancel")
  services.system.emitBackground()
  await advanceTime()

  expect(services.storage.writeCount).toBe(0)
})

it("repeats the toast if Try again fails", async () => {
  await renderUnreadableShop()
  await advanceTime(10_000)

  await pressButton("Try again")

  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen()
})

it("opens the shop without the toast if Try again succeeds", async () => {
  const { repairStorage } = await renderUnreadableShop()
  await repairStorage()

  await pressButton("Try again")

  expect(screen.getByRole("button", { name: "5 Pending" })).toBeOnTheScreen()
  expect(screen.queryByText(TOAST_TEXT)).not.toBeOnTheScreen()
})

it("restores a snapshot", async () => {
  await renderUnreadableShop()

  await pressButton(/Fri 8 Jan, 6:40 PM/)
  await pressAndFinishTask("Restore")
  await pressButton("Keep this number")

  expect(screen.getByRole("button", { name: "4 Pending" })).toBeOnTheScreen()
})

it("imports a backup", async () => {
  const { services } = await renderUnreadableShop()

  await pickBackupFile(services, serializeBackup(buildDocument({ orders: buildOrders(2) }), NOW))
  await pressAndFinishTask("Import")
  await pressButton("Keep this number")

  expect(screen.getByRole("button", { name: "2 Pending" })).toBeOnTheScreen()
})

it("starts a new shop at Onboarding", async () => {
  await renderUnreadableShop()

  await pressButton("Start a new shop")
  await pressAndFinishTask("Start with no records")

  expect(screen.getByText("Choose your language")).toBeOnTheScreen()
})
