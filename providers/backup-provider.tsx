import { useEffect, useState, type PropsWithChildren } from "react"
import { useStore } from "zustand"
import { createBackupStore, type BackupState, type BackupStore } from "@/store/backup-store"
import { createSnapshotStore, type SnapshotState, type SnapshotStore } from "@/store/snapshot-store"
import { createRequiredContext } from "./create-required-context"
import { useServices } from "./services-provider"
import { useShopStoreApi } from "./shop-provider"

type BackupStores = { backupStore: BackupStore; snapshotStore: SnapshotStore }

const [BackupStoresContext, useBackupStores] = createRequiredContext<BackupStores>("BackupProvider")

/** Creates the backup and snapshot stores, and saves a due snapshot in the background. */
export function BackupProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const shopStore = useShopStoreApi()
  const [stores] = useState((): BackupStores => {
    const snapshotStore = createSnapshotStore(shopStore, services)
    return { snapshotStore, backupStore: createBackupStore(shopStore, snapshotStore, services) }
  })

  useEffect(() => {
    const { loadRecoveryFiles, saveSnapshotIfDue } = stores.snapshotStore.getState()
    void loadRecoveryFiles()
    void stores.backupStore.getState().loadOrderNumberReview()
    return services.system.subscribeToBackground(saveSnapshotIfDue)
  }, [services, stores])

  return <BackupStoresContext value={stores}>{children}</BackupStoresContext>
}

export function useBackupStore<Value>(selector: (state: BackupState) => Value): Value {
  return useStore(useBackupStores().backupStore, selector)
}

export function useSnapshotStore<Value>(selector: (state: SnapshotState) => Value): Value {
  return useStore(useBackupStores().snapshotStore, selector)
}
