import "../global.css"
import Ionicons from "@expo/vector-icons/Ionicons"
import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { ErrorBoundary } from "@/components/shell/error-boundary"
import { FONT_ASSETS } from "@/components/ui/typography"
import { BackupProvider } from "@/providers/backup-provider"
import { FormattersProvider } from "@/providers/formatters-provider"
import { LanguageProvider } from "@/providers/language-provider"
import { PrintProvider } from "@/providers/print-provider"
import { ServicesProvider } from "@/providers/services-provider"
import { ShopProvider, useShopStore } from "@/providers/shop-provider"
import { SubscriptionProvider } from "@/providers/subscription-provider"
import { ThemeProvider } from "@/providers/theme-provider"
import { TodayProvider } from "@/providers/today-provider"
import type { Services } from "@/services/services"
import { NavigationRoot } from "./navigation/navigation-root"

function LoadedApp() {
  const language = useShopStore((state) => state.document.profile.language)
  return (
    <LanguageProvider language={language}>
      <TodayProvider>
        <FormattersProvider>
          <SubscriptionProvider>
            <PrintProvider>
              <BackupProvider>
                <NavigationRoot />
              </BackupProvider>
            </PrintProvider>
          </SubscriptionProvider>
        </FormattersProvider>
      </TodayProvider>
    </LanguageProvider>
  )
}

type AppProps = { services: Services }

export function App({ services }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font })
  // After a font error the app still opens, in the system font.
  const isFontLoadFinished = areFontsLoaded || fontError !== null

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <ShopProvider>{isFontLoadFinished && <LoadedApp />}</ShopProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
