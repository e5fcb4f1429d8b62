import { Linking, Platform } from "react-native"

export type LinkService = {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>
  openSystemSettings(page: "app" | "bluetooth"): Promise<void>
}

export function createNativeLinkService(): LinkService {
  return {
    openUrl: (url) => Linking.openURL(url),
    // On Android the app's own page has no Bluetooth switch. iOS exposes no other page.
    openSystemSettings: (page) =>
      page === "bluetooth" && Platform.OS === "android"
        ? Linking.sendIntent("android.settings.BLUETOOTH_SETTINGS")
        : Linking.openSettings(),
  }
}
