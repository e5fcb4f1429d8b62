import { screen } from "@testing-library/react-native"
import { createStorageDumpFileName } from "@/lib/backup/recovery-file-names"
import { pressAndFinishTask } from "@/test/backup-steps"
import { seedSnapshot } from "@/test/backup-stores"
import { buildDocument, buildOrders, NOW } from "@/test/factories"
import { createFakeServices } from "@/test/fake-services"
import { advanceTime, openTab, pressButton, renderApp } from "@/test/render-app"

async function openSnapshots(seedFiles) {
  const services = await createFakeServices({ document: buildDocument({ orders: buildOrders(5) }) })
  await seedFiles?.(services)
  const app = await renderApp({ services })
  await openTab("Settings")
  await pressButton(/Snapshots/)
  return app
}

function seedOlderShop(services) {
  return seedSnapshot(services, buildDocument({ orders: buildOrders(4) }))
}

function seedStorageDump({ files }) {
  return files.recoveryDirectory.writeFile(createStorageDumpFileName(NOW), '{"bakhiya:head":"7"}')
}

async function restoreOlderShop() {
  await pressButton(/Fri 8 Jan/)
  await pressAndFinishTask("Replace my records")
  await pressButton("Keep this number")
}

it("has an empty state", async () => {
  await openSnapshots()

  expect(screen.getByText("No snapshots yet")).toBeOnTheScreen()
})

it("lists a snapshot with its date and record counts", async () => {
  await openSnapshots(seedOlderShop)

  expect(screen.getByRole("button", { name: /Fri 8 Jan, 6:40 PM/ })).toHaveTextContent(
    /1 customer · 4 orders/,
  )
})

it("restores a snapshot after a confirmation", async () => {
  const { readDocument } = await openSnapshots(seedOlderShop)

  await restoreOlderShop()

  expect((await readDocument()).orders).toHaveLength(4)
})

it("restores the records that a restore replaced", async () => {
  const { readDocument } = await openSnapshots(seedOlderShop)
  await restoreOlderShop()

  await pressButton(/Today, 11:00 AM/)
  await pressButton("Restore")
  await pressAndFinishTask("Replace my records")

  expect((await readDocument()).orders).toHaveLength(5)
})

it("reports a snapshot that could not be written", async () => {
  const { services } = await openSnapshots()
  services.files.recoveryDirectory.writeFile.mockRejectedValue(new Error("Disk full"))

  services.system.emitBackground()
  await advanceTime()

  expect(screen.getByText(/Snapshots could not be updated/)).toBeOnTheScreen()
})

it("shares a storage dump", async () => {
  const { services } = await openSnapshots(seedStorageDump)

  await pressButton(/For a technician/)
  await pressAndFinishTask("Share the file")

  expect(services.files.shareJson).toHaveBeenCalledWith(
    "storage-dump-1799474400000.json",
    '{"bakhiya:head":"7"}',
  )
})

it("deletes a file after a confirmation", async () => {
  const { services } = await openSnapshots(seedStorageDump)

  await pressButton(/For a technician/)
  await pressButton("Delete")
  await pressButton("Delete")

  expect(await services.files.recoveryDirectory.listFileNames()).toEqual([])
})
