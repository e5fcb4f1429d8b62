import { createStore, type StoreApi } from "zustand/vanilla"
import { deleteCustomer, saveCustomer } from "@/lib/customers/customer-mutations"
import { createEmptyDocument } from "@/lib/empty-document"
import { deleteMeasurementSet, saveMeasurementSet } from "@/lib/measurements/measurement-mutations"
import { deleteTemplate, saveTemplate } from "@/lib/measurements/template-mutations"
import type { Mutation, MutationContext, MutationResult } from "@/lib/mutation"
import {
  insertOrder,
  deleteOrder,
  setOrderCollected,
  setOrderProgress,
  setOrderStatus,
  updateOrder,
} from "@/lib/orders/order-mutations"
import { deletePayment, savePayment } from "@/lib/orders/payment-mutations"
import {
  recordExport,
  setEntitlement,
  setPrinter,
  updateReceiptLayout,
} from "@/lib/settings/device-mutations"
import {
  setLanguage,
  setNextOrderNumber,
  setOnboardingStep,
  updateProfile,
} from "@/lib/settings/profile-mutations"
import type { Services } from "@/services/services"
import {
  createPersistenceActions,
  type DocumentState,
  type PersistenceActions,
} from "./shop-persistence"

type CreateAction = <Input, Refusal>(
  mutation: Mutation<Input, Refusal>,
) => (input: Input) => MutationResult<Refusal>

function createMutationActions(createAction: CreateAction) {
  return {
    insertOrder: createAction(insertOrder),
    updateOrder: createAction(updateOrder),
    setOrderStatus: createAction(setOrderStatus),
    setOrderProgress: createAction(setOrderProgress),
    setOrderCollected: createAction(setOrderCollected),
    deleteOrder: createAction(deleteOrder),
    savePayment: createAction(savePayment),
    deletePayment: createAction(deletePayment),
    saveCustomer: createAction(saveCustomer),
    deleteCustomer: createAction(deleteCustomer),
    saveMeasurementSet: createAction(saveMeasurementSet),
    deleteMeasurementSet: createAction(deleteMeasurementSet),
    saveTemplate: createAction(saveTemplate),
    deleteTemplate: createAction(deleteTemplate),
    updateProfile: createAction(updateProfile),
    setLanguage: createAction(setLanguage),
    setOnboardingStep: createAction(setOnboardingStep),
    setNextOrderNumber: createAction(setNextOrderNumber),
    setPrinter: createAction(setPrinter),
    updateReceiptLayout: createAction(updateReceiptLayout),
    setEntitlement: createAction(setEntitlement),
    recordExport: createAction(recordExport),
  }
}

export type ShopState = DocumentState &
  PersistenceActions &
  ReturnType<typeof createMutationActions>
export type ShopStore = StoreApi<ShopState>

type ShopStoreServices = Pick<Services, "storage" | "clock"> & {
  system: Pick<Services["system"], "createId" | "getDeviceLanguage">
}

export function createShopStore({ storage, clock, system }: ShopStoreServices): ShopStore {
  const createContext = (): MutationContext => ({ now: clock.now(), createId: system.createId })

  return createStore<ShopState>()((set, get, store) => ({
    document: createEmptyDocument(system.getDeviceLanguage(), createContext()),
    loadStatus: "loading",
    hasSaveFailed: false,
    ...createPersistenceActions(store, storage),
    ...createMutationActions((mutation) => (input) => {
      const result = mutation(get().document, input, createContext())
      if (result.ok) set({ document: result.document })
      return result
    }),
  }))
}
