import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"
import { AccessibilityInfo, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message"
import { useColors } from "@/providers/theme-provider"
import { AppText } from "./app-text"
import { Icon } from "./icon"
import { TextButton } from "./text-button"

const SHORT_DURATION_MS = 2500
const LONG_DURATION_MS = 6000
// Above the tab bar and the floating button.
export const TOAST_BOTTOM_OFFSET = 148
// Above a form's footer, which sits on the keyboard.
const KEYBOARD_OFFSET = 88

const ICONS = {
  success: "checkmark-circle",
  info: "information-circle",
  error: "alert-circle",
} as const

type ToastOptions = {
  message: string
  kind?: keyof typeof ICONS
  action?: { label: string; onPress: () => void }
}

export function showToast({ message, kind = "success", action }: ToastOptions): void {
  if (kind === "success") void impactAsync(ImpactFeedbackStyle.Light)
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show({
    type: "app",
    props: { message, kind, action },
    visibilityTime: action || kind !== "success" ? LONG_DURATION_MS : SHORT_DURATION_MS,
  })
}

export function hideToast(): void {
  Toast.hide()
}

function ToastContent({ message, kind = "success", action }: ToastOptions) {
  const colors = useColors()
  const isError = kind === "error"
  const textColor = isError ? "danger-foreground" : "hero-foreground"
  const accentColor = isError ? textColor : "accent"

  return (
    <View
      className="min-h-12 w-[92%] max-w-form flex-row items-center gap-2.5 rounded-button px-4 py-3"
      style={{
        backgroundColor: isError ? colors.danger : colors.hero,
        boxShadow: `0 8px 18px -6px ${colors.scrim}`,
      }}
    >
      <Icon name={ICONS[kind]} color={accentColor} />
      <AppText variant="label" weight="medium" color={textColor} className="flex-1">
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color={accentColor}
          onPress={() => {
            hideToast()
            action.onPress()
          }}
        />
      )}
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted, where a screen reader could still reach its action.
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastContent {...props} /> : null,
}

export function ToastOverlay() {
  const insets = useSafeAreaInsets()
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((state) => state.height)
  return (
    <Toast
      type="app"
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + TOAST_BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
    />
  )
}
