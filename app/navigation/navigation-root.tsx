import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { BackupOverlay } from "@/components/backup/backup-overlay"
import { PrintOverlay } from "@/components/printing/print-overlay"
import { LayoutDirectionPrompt } from "@/components/shell/layout-direction-prompt"
import { SaveFailureBanner } from "@/components/shell/save-failure-banner"
import { DialogProvider } from "@/components/ui/dialog"
import { SheetProvider } from "@/components/ui/sheet-provider"
import { ToastOverlay } from "@/components/ui/toast"
import { useServices } from "@/providers/services-provider"
import { useColors } from "@/providers/theme-provider"
import { StackNavigator } from "./stack-navigator"

/** The navigator and everything that is drawn over it. */
export function NavigationRoot() {
  const { background } = useColors()
  const { isRtl } = useServices().layoutDirection

  return (
    <NavigationContainer
      direction={isRtl ? "rtl" : "ltr"}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={hideSplashScreen}
    >
      <DialogProvider>
        <SheetProvider>
          {/* First, because their banners take space above the navigator. */}
          <SaveFailureBanner />
          <PrintOverlay />
          <StackNavigator />
          <BackupOverlay />
        </SheetProvider>
        <ToastOverlay />
        <LayoutDirectionPrompt />
      </DialogProvider>
    </NavigationContainer>
  )
}
