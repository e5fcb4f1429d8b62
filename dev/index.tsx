import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { Suspense, use } from "react"
import { Platform, View } from "react-native"
import { App } from "@/app/app"
import type { Services } from "@/services/services"

const isBrowser = Platform.OS === "web"

// Imported on demand, because some native modules throw when they are imported in a browser.
async function loadServices(): Promise<Services> {
  const { createDevServices } = isBrowser
    ? await import("./browser-services")
    : await import("./phone-services")
  return createDevServices()
}

void preventAutoHideAsync()
const servicesPromise = loadServices()

function DevApp() {
  const services = use(servicesPromise)
  // A browser mirrors the layout by the `dir` attribute. A phone does so by itself.
  const browserProps = isBrowser ? { dir: services.layoutDirection.isRtl ? "rtl" : "ltr" } : {}
  return (
    <View {...browserProps} style={{ flex: 1 }}>
      <App services={services} />
    </View>
  )
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
))
