import { useState, type PropsWithChildren } from "react"
import { useStore } from "zustand"
import { createPrintStore, type PrintState, type PrintStore } from "@/store/print-store"
import {
  createConnectionStore,
  type ConnectionState,
  type ConnectionStore,
} from "@/store/printer-connection-store"
import { createRequiredContext } from "./create-required-context"
import { useServices } from "./services-provider"
import { useShopStoreApi } from "./shop-provider"

type PrintingStores = { printStore: PrintStore; connectionStore: ConnectionStore }

const [PrintingStoresContext, usePrintingStores] =
  createRequiredContext<PrintingStores>("PrintProvider")

export function PrintProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const shopStore = useShopStoreApi()
  const [stores] = useState((): PrintingStores => {
    const connectionStore = createConnectionStore(services, shopStore)
    return { connectionStore, printStore: createPrintStore(services, shopStore, connectionStore) }
  })
  return <PrintingStoresContext value={stores}>{children}</PrintingStoresContext>
}

/** Selects from the print queue. */
export function usePrintStore<Value>(selector: (state: PrintState) => Value): Value {
  return useStore(usePrintingStores().printStore, selector)
}

/** Selects from the state of the scan and of the connection to the printer. */
export function useConnectionStore<Value>(selector: (state: ConnectionState) => Value): Value {
  return useStore(usePrintingStores().connectionStore, selector)
}
