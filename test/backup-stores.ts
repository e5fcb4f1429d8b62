import { writeSnapshot } from "@/services/storage/recovery-storage"
import { createBackupStore } from "@/store/backup-store"
import { createShopStore } from "@/store/shop-store"
import { createSnapshotStore } from "@/store/snapshot-store"

/** Creates and loads the stores over `services`, as a launch does. */
export async function launchBackupStores(services) {
  const shopStore = createShopStore(services)
  await shopStore.getState().loadDocument()
  const snapshotStore = createSnapshotStore(shopStore, services)
  await snapshotStore.getState().loadRecoveryFiles()
  const backupStore = createBackupStore(shopStore, snapshotStore, services)
  return { services, shopStore, snapshotStore, backupStore }
}

/** Writes a rotating snapshot of `document`, by default at 18:40 on 8 January in Karachi. */
export function seedSnapshot(services, document, createdAt = "2027-01-08T18:40:00+05:00") {
  return writeSnapshot(services.files.recoveryDirectory, document, {
    createdAt: new Date(createdAt),
    isRetained: false,
  })
}

/** Truncates the stored chunks of orders, so that the next load fails. */
export function corruptStoredOrders({ values }) {
  for (const [key, value] of values) {
    if (value.includes('"dueDate"')) values.set(key, value.slice(0, 20))
  }
}
