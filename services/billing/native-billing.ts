import * as Network from "expo-network"
import { Platform } from "react-native"
import type { StoreId } from "@/lib/subscription/products"
import { loadStoreBillingModule } from "@/modules/store-billing"
import type { PlayBillingModule, StoreKitModule } from "@/modules/store-billing/types"
import { BillingError, type BillingService } from "./billing-service"
import { createOnlineBilling } from "./online-billing"
import { createPlayBilling } from "./play-billing"
import { createStoreKitBilling } from "./storekit-billing"

function createUnavailableBilling(storeId: StoreId): BillingService {
  const rejectRequest = () =>
    Promise.reject(new BillingError("unavailable", "Native module StoreBilling is not linked"))
  return {
    storeId,
    getPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    getEntitlement: rejectRequest,
    subscribeToUpdates: () => () => {},
  }
}

function createPlatformBilling(): BillingService {
  if (Platform.OS === "ios") {
    const storeKit = loadStoreBillingModule<StoreKitModule>()
    return storeKit ? createStoreKitBilling(storeKit) : createUnavailableBilling("app_store")
  }
  const play = loadStoreBillingModule<PlayBillingModule>()
  return play ? createPlayBilling(play) : createUnavailableBilling("google_play")
}

export function createNativeBillingService(): BillingService {
  return createOnlineBilling(createPlatformBilling(), Network)
}
