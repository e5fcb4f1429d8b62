import { clsx } from "clsx"
import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"
import { Icon } from "./icon"
import { useAnnouncement } from "./use-announcement"

type FieldErrorProps = { message: string | undefined }

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="label" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  )
}

type FieldProps = PropsWithChildren<{
  label?: string
  hint?: string
  error?: string
  className?: string
}>

/** A form control with its label above it, and its error or hint below. */
export function Field({ label, hint, error, className, children }: FieldProps) {
  return (
    <View className={clsx("gap-1.5", className)}>
      {label !== undefined && (
        <AppText variant="label" weight="semibold">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="label" color="foreground-muted">
          {hint}
        </AppText>
      )}
    </View>
  )
}
