import { corruptStoredOrders, launchBackupStores, seedSnapshot } from "@/test/backup-stores"
import { buildActiveEntitlement, buildDocument, buildOrder, buildPayment } from "@/test/factories"
import { createFakeServices } from "@/test/fake-services"

const shop = buildDocument({ orders: [buildOrder()], entitlement: buildActiveEntitlement() })

async function launchShop(document = shop) {
  return launchBackupStores(await createFakeServices({ document }))
}

function enterBackground({ snapshotStore }, dateTime) {
  jest.setSystemTime(new Date(dateTime))
  return snapshotStore.getState().saveSnapshotIfDue()
}

async function editAndEnterBackground(stores, ...dateTimes) {
  for (const dateTime of dateTimes) {
    stores.shopStore.getState().updateReceiptLayout({ footer: dateTime })
    await enterBackground(stores, dateTime)
  }
}

function listSnapshotTimes({ snapshotStore }) {
  return snapshotStore
    .getState()
    .snapshots.map(({ createdAt }) => createdAt.toISOString().replace(":00.000", ""))
}

describe("saveSnapshotIfDue", () => {
  it("writes the whole document", async () => {
    const stores = await launchShop()

    await enterBackground(stores, "2027-01-09T06:00Z")

    const [{ fileName }] = stores.snapshotStore.getState().snapshots
    expect(JSON.parse(await stores.services.files.recoveryDirectory.readFile(fileName))).toEqual(
      shop,
    )
  })

  it("skips a shop with no customers", async () => {
    const stores = await launchShop(buildDocument())

    await editAndEnterBackground(stores, "2027-01-09T06:00Z")

    expect(listSnapshotTimes(stores)).toEqual([])
  })

  it("skips a shop in which only the entitlement changed", async () => {
    const stores = await launchShop()
    await enterBackground(stores, "2027-01-09T06:00Z")

    stores.shopStore.getState().setEntitlement(buildActiveEntitlement())
    await enterBackground(stores, "2027-01-10T06:00Z")

    expect(listSnapshotTimes(stores)).toEqual(["2027-01-09T06:00Z"])
  })

  it.each([
    ["2027-01-09T06:59Z", "2027-01-09T06:00Z"],
    ["2027-01-09T07:00Z", "2027-01-09T07:00Z"],
  ])("after changes at 06:00 and %s, has one snapshot from %s", async (dateTime, expected) => {
    const stores = await launchShop()

    await editAndEnterBackground(stores, "2027-01-09T06:00Z", dateTime)

    expect(listSnapshotTimes(stores)).toEqual([expected])
  })

  it("skips an unchanged shop after a restart", async () => {
    const stores = await launchShop()
    await enterBackground(stores, "2027-01-09T06:00Z")

    const restartedStores = await launchBackupStores(stores.services)
    await enterBackground(restartedStores, "2027-01-10T06:00Z")

    expect(listSnapshotTimes(restartedStores)).toEqual(["2027-01-09T06:00Z"])
  })

  it.each([
    ["payment", (state) => state.savePayment(buildPayment())],
    ["status change", (state) => state.setOrderStatus({ orderId: "order-1", status: "completed" })],
  ])("covers a %s from before a restart", async (_description, applyChange) => {
    const stores = await launchShop()
    await seedSnapshot(stores.services, shop, "2027-01-09T05:50Z")
    applyChange(stores.shopStore.getState())
    await stores.shopStore.getState().flushDocument()

    const restartedStores = await launchBackupStores(stores.services)
    await enterBackground(restartedStores, "2027-01-09T09:00Z")

    expect(listSnapshotTimes(restartedStores)).toEqual(["2027-01-09T09:00Z"])
  })

  async function failSecondSnapshot() {
    const stores = await launchShop()
    await enterBackground(stores, "2027-01-09T06:00Z")
    stores.services.files.recoveryDirectory.writeFile.mockRejectedValue(new Error("Disk full"))
    await editAndEnterBackground(stores, "2027-01-09T09:00Z")
    return stores
  }

  it("keeps the existing snapshot if the write fails", async () => {
    expect(listSnapshotTimes(await failSecondSnapshot())).toEqual(["2027-01-09T06:00Z"])
  })

  it("reports a failed write", async () => {
    const { snapshotStore } = await failSecondSnapshot()

    expect(snapshotStore.getState().hasFileError).toBe(true)
  })
})

describe("rotation", () => {
  const THREE_DAYS = ["2027-02-01T06:00Z", "2027-02-02T06:00Z", "2027-02-20T06:00Z"]

  it("keeps the three latest days that have a snapshot", async () => {
    const stores = await launchShop()

    await editAndEnterBackground(stores, "2027-01-09T06:00Z", ...THREE_DAYS)

    expect(listSnapshotTimes(stores).reverse()).toEqual(THREE_DAYS)
  })

  it("keeps a new snapshot after the clock is set back", async () => {
    const stores = await launchShop()

    await editAndEnterBackground(stores, ...THREE_DAYS, "2027-01-09T06:00Z")

    expect(listSnapshotTimes(stores)).toContain("2027-01-09T06:00Z")
  })

  it("keeps the snapshot of a deleted database after a new shop is set up", async () => {
    const services = await createFakeServices()
    await seedSnapshot(services, shop, "2027-01-08T06:00Z")
    const stores = await launchBackupStores(services)
    stores.shopStore.getState().setOnboardingStep(undefined)
    stores.shopStore.getState().saveCustomer({ id: "new", name: "Sara", phone: "03217654321" })

    await editAndEnterBackground(stores, ...THREE_DAYS)

    expect(listSnapshotTimes(stores).reverse()).toEqual(["2027-01-08T06:00Z", ...THREE_DAYS])
  })

  it("leaves the snapshots unchanged after a failed read", async () => {
    const services = await createFakeServices({ document: shop })
    await seedSnapshot(services, shop, "2027-01-09T04:00Z")
    corruptStoredOrders(services.storage)
    const stores = await launchBackupStores(services)

    await enterBackground(stores, "2027-01-09T09:00Z")

    expect(listSnapshotTimes(stores)).toEqual(["2027-01-09T04:00Z"])
  })
})
