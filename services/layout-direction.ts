import { I18nManager } from "react-native"

export type LayoutDirectionService = {
  /** The direction in which the running app is laid out. */
  readonly isRtl: boolean
  /** Sets the direction for the next start of the app. */
  setRtl(isRtl: boolean): void
}

export function createNativeLayoutDirectionService(): LayoutDirectionService {
  return {
    isRtl: I18nManager.isRTL,
    setRtl(isRtl) {
      // Without allowRTL(false), English would be mirrored on a phone whose language is Urdu.
      I18nManager.allowRTL(isRtl)
      I18nManager.forceRTL(isRtl)
    },
  }
}
