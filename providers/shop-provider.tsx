import { useNavigation } from "@react-navigation/native"
import { useEffect, useMemo, useState, type PropsWithChildren } from "react"
import { useStore } from "zustand"
import { createShopStore, type ShopState, type ShopStore } from "@/store/shop-store"
import { createRequiredContext } from "./create-required-context"
import { useServices } from "./services-provider"

const [ShopStoreContext, useShopStoreApi] = createRequiredContext<ShopStore>("ShopProvider")

export { useShopStoreApi }

/** Creates the shop store and renders `children` once the stored document has been read. */
export function ShopProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const [store] = useState(() => createShopStore(services))
  const isLoading = useStore(store, (state) => state.loadStatus === "loading")

  useEffect(() => {
    const { loadDocument, flushDocument } = store.getState()
    void loadDocument()
    return services.system.subscribeToBackground(flushDocument)
  }, [services, store])

  return <ShopStoreContext value={store}>{isLoading ? null : children}</ShopStoreContext>
}

/** Defers store notifications to `children` until their screen is focused, so a hidden tab is idle. */
export function FocusedShopProvider({ children }: PropsWithChildren) {
  const store = useShopStoreApi()
  const navigation = useNavigation()

  const focusedStore = useMemo((): ShopStore => {
    const subscribe: ShopStore["subscribe"] = (listener) => {
      function notifyIfFocused() {
        if (navigation.isFocused()) listener(store.getState(), store.getState())
      }
      const unsubscribeFromStore = store.subscribe(notifyIfFocused)
      const unsubscribeFromFocus = navigation.addListener("focus", notifyIfFocused)
      return () => {
        unsubscribeFromStore()
        unsubscribeFromFocus()
      }
    }
    return { ...store, subscribe }
  }, [navigation, store])

  return <ShopStoreContext value={focusedStore}>{children}</ShopStoreContext>
}

export function useShopStore<Value>(selector: (state: ShopState) => Value): Value {
  return useStore(useShopStoreApi(), selector)
}
