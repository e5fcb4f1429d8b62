import { selectNextOrderNumber } from "@/lib/selectors"
import { canUseFeature } from "@/lib/subscription/feature-gate"
import { corruptStoredOrders, launchBackupStores, seedSnapshot } from "@/test/backup-stores"
import {
  buildActiveEntitlement,
  buildDocument,
  buildOrder,
  buildOrders,
  NOW,
} from "@/test/factories"
import { createFakeServices, readStoredDocument } from "@/test/fake-services"
import { buildPickedFile } from "@/test/files.fake"

const currentShop = buildDocument({ orders: buildOrders(8) })
const olderShop = buildDocument({ orders: buildOrders(3) })

async function launchShop() {
  return launchBackupStores(await createFakeServices({ document: currentShop }))
}

async function launchUnreadableShop(document = currentShop) {
  const services = await createFakeServices({ document })
  corruptStoredOrders(services.storage)
  return launchBackupStores(services)
}

/** Runs the timers through which `task` yields to the renderer, and resolves with its result. */
async function finishTask(task) {
  await jest.runAllTimersAsync()
  return task
}

function pickFile({ services, backupStore }, file) {
  services.files.pickFile.mockResolvedValueOnce(file)
  return finishTask(backupStore.getState().pickBackup())
}

async function importDocument(stores, backup) {
  const { document } = await pickFile(stores, buildPickedFile(JSON.stringify(backup)))
  return finishTask(stores.backupStore.getState().importBackup(document))
}

function restoreNewestSnapshot({ snapshotStore, backupStore }) {
  return finishTask(backupStore.getState().restoreSnapshot(snapshotStore.getState().snapshots[0]))
}

function readDocument({ services }) {
  return readStoredDocument(services.storage)
}

describe("pickBackup", () => {
  it("refuses a file over 128 MB without reading it", async () => {
    const file = buildPickedFile("", { sizeBytes: 128 * 1024 * 1024 + 1 })

    expect(await pickFile(await launchShop(), file)).toEqual({ ok: false, reason: "too_large" })
    expect(file.readText).not.toHaveBeenCalled()
  })

  it.each([
    ["cancelled", null],
    ["not_recognized", buildPickedFile("{}")],
    ["read_failed", buildPickedFile("", { readText: () => Promise.reject(new Error("Offline")) })],
  ])("reports %s", async (reason, file) => {
    expect(await pickFile(await launchShop(), file)).toMatchObject({ ok: false, reason })
  })

  it("deletes the temporary copy of the file", async () => {
    const file = buildPickedFile("{}")

    await pickFile(await launchShop(), file)

    expect(file.deleteCopy).toHaveBeenCalledTimes(1)
  })

  it("opens one picker for two overlapping calls", async () => {
    const { services, backupStore } = await launchShop()
    const { pickBackup } = backupStore.getState()

    await Promise.all([pickBackup(), pickBackup()])

    expect(services.files.pickFile).toHaveBeenCalledTimes(1)
  })
})

describe("importBackup", () => {
  it("unlocks nothing for a backup that holds an active entitlement", async () => {
    const stores = await launchShop()
    const entitlement = buildActiveEntitlement({ checkedAt: "2099-01-01T00:00:00.000Z" })

    expect(await importDocument(stores, { ...olderShop, entitlement })).toEqual({ ok: true })
    expect(canUseFeature(await readDocument(stores), "print", NOW)).toBe(false)
  })

  it("keeps all of 200 orders on the free plan", async () => {
    const stores = await launchShop()

    await importDocument(stores, buildDocument({ orders: buildOrders(200) }))

    expect((await readDocument(stores)).orders).toHaveLength(200)
  })

  it.each([
    [9, [1, 2, 3, 9, 10]],
    [15422, [1, 2, 3, 15422, 15423]],
  ])("continues at the device's next order number, %i", async (nextOrderNumber, expected) => {
    const stores = await launchShop()
    const { setNextOrderNumber, insertOrder } = stores.shopStore.getState()
    setNextOrderNumber(nextOrderNumber)

    await importDocument(stores, olderShop)
    insertOrder(buildOrder({ id: "first" }))
    insertOrder(buildOrder({ id: "second" }))

    expect(stores.shopStore.getState().document.orders.map(({ number }) => number)).toEqual(
      expected,
    )
  })

  it("skips the order numbers in a snapshot after the database was deleted", async () => {
    const services = await createFakeServices()
    await seedSnapshot(services, currentShop)
    const stores = await launchBackupStores(services)

    await importDocument(stores, olderShop)

    expect(selectNextOrderNumber(await readDocument(stores))).toBe(9)
  })

  it("can be undone by restoring the snapshot that it retains", async () => {
    const stores = await launchShop()
    await importDocument(stores, olderShop)

    await restoreNewestSnapshot(stores)

    expect(await readDocument(stores)).toEqual(currentShop)
  })

  // The import writes three chunks, the profile, the root and the head.
  it.each([0, 1, 2, 3, 4, 5])(
    "changes nothing if the save fails after %i writes",
    async (writeCount) => {
      const stores = await launchShop()
      stores.services.storage.maxWriteCount = stores.services.storage.writeCount + writeCount

      expect(await importDocument(stores, olderShop)).toEqual({ ok: false, reason: "save_failed" })
      expect(stores.shopStore.getState().document).toEqual(currentShop)
      expect(await readDocument(stores)).toEqual(currentShop)
    },
  )

  it("changes nothing if the current shop cannot be retained", async () => {
    const stores = await launchShop()
    stores.services.files.recoveryDirectory.writeFile.mockRejectedValue(new Error("Disk full"))

    expect(await importDocument(stores, olderShop)).toEqual({ ok: false, reason: "save_failed" })
    expect(await readDocument(stores)).toEqual(currentShop)
  })
})

describe("restoreSnapshot", () => {
  it("offers the next snapshot once the newest is found damaged", async () => {
    const services = await createFakeServices()
    await seedSnapshot(services, olderShop, "2027-01-07T06:00Z")
    await seedSnapshot(services, { ...currentShop, payments: [null] })
    const stores = await launchBackupStores(services)

    expect(await restoreNewestSnapshot(stores)).toEqual({ ok: false, reason: "snapshot_damaged" })
    expect(await restoreNewestSnapshot(stores)).toEqual({ ok: true })
  })
})

describe("after a failed read", () => {
  it.each([
    [{}, 9],
    [{ minimumOrderNumber: 15422 }, 15422],
  ])("an import over profile %j continues at order number %i", async (profile, expected) => {
    const stores = await launchUnreadableShop(buildDocument({ orders: buildOrders(8), profile }))

    await importDocument(stores, olderShop)

    expect(selectNextOrderNumber(await readDocument(stores))).toBe(expected)
  })

  it("a new shop first copies every readable value to a file", async () => {
    const { services, snapshotStore, backupStore } = await launchUnreadableShop()
    const readableValues = Object.fromEntries(services.storage.values)
    services.storage.values.set("bakhiya:blob:99", "x".repeat(3_000_000))

    await finishTask(backupStore.getState().startNewShop())

    const [{ fileName }] = snapshotStore.getState().storageDumps
    const dump = JSON.parse(await services.files.recoveryDirectory.readFile(fileName))
    expect(dump).toEqual({ ...readableValues, "bakhiya:blob:99": null })
  })

  it("a new shop writes no key if that copy fails", async () => {
    const { services, backupStore } = await launchUnreadableShop()
    const storedValues = new Map(services.storage.values)
    services.files.recoveryDirectory.writeFile.mockRejectedValue(new Error("Disk full"))

    await finishTask(backupStore.getState().startNewShop())

    expect(services.storage.values).toEqual(storedValues)
  })

  it("a new shop retains the newest snapshot", async () => {
    const { services, snapshotStore, backupStore } = await launchUnreadableShop()
    await seedSnapshot(services, currentShop)

    await finishTask(backupStore.getState().startNewShop())

    expect(snapshotStore.getState().snapshots).toMatchObject([{ isRetained: true }])
  })
})
