import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { useColors, type ColorToken } from "@/providers/theme-provider"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { ProMark } from "./pro-mark"
import { Touchable } from "./touchable"

const VARIANTS = {
  primary: { containerClass: "bg-primary", color: "primary-foreground" },
  soft: { containerClass: "bg-primary-soft", color: "primary" },
  outline: { containerClass: "border border-border bg-surface", color: "foreground" },
  accent: { containerClass: "bg-accent", color: "accent-foreground" },
  danger: { containerClass: "bg-danger", color: "danger-foreground" },
  "danger-soft": { containerClass: "bg-danger-soft", color: "danger" },
  plain: { containerClass: "", color: "primary" },
  "on-hero": { containerClass: "", color: "hero-foreground" },
  disabled: { containerClass: "bg-surface-muted", color: "foreground-muted" },
} satisfies Record<string, { containerClass: string; color: ColorToken }>

const SIZES = {
  large: { containerClass: "min-h-[52px] rounded-button px-4", variant: "body", iconSize: 20 },
  small: { containerClass: "min-h-9 rounded-input px-3", variant: "label", iconSize: 16 },
} as const

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: Exclude<keyof typeof VARIANTS, "disabled">
  size?: keyof typeof SIZES
  icon?: IconName
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  isBusy?: boolean
  isDisabled?: boolean
  /** Shows the Pro mark. `onPress` is expected to open the Paywall. */
  isLocked?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  isLocked = false,
  className,
}: ButtonProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const { containerClass, color } = VARIANTS[isDisabled ? "disabled" : variant]
  const metrics = SIZES[size]

  return (
    <Touchable
      aria-label={isLocked ? `${accessibilityLabel} ${t("common.pro")}` : accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={4}
      onPress={() => onPress()}
      className={clsx("justify-center py-1", metrics.containerClass, containerClass, className)}
    >
      {/* The content stays in the layout while busy, so the button keeps its size. */}
      <View className={clsx("flex-row items-center justify-center gap-1.5", isBusy && "opacity-0")}>
        {icon && <Icon name={icon} size={metrics.iconSize} color={color} />}
        <AppText
          variant={metrics.variant}
          weight="semibold"
          color={color}
          align="center"
          className="shrink"
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View aria-hidden className="absolute inset-0 justify-center">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
      {isLocked && <ProMark className="absolute -end-1 -top-2" />}
    </Touchable>
  )
}
