import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, ScrollView, StyleSheet, View } from "react-native"
import Animated from "react-native-reanimated"
import { createRequiredContext } from "@/providers/create-required-context"
import { Button } from "./button"
import type { IconName } from "./icon"
import { FADE_IN } from "./motion"
import { NoticeCard } from "./notice"
import { useBackButton } from "./use-back-button"

type DialogOptions = {
  icon: IconName
  title: string
  message: string
  /** Shown between the message and the buttons. */
  details?: ReactNode
  confirmLabel: string
  /** Defaults to "Cancel". Null omits the button, for a dialog that only informs. */
  cancelLabel?: string | null
  isDestructive?: boolean
}

/** Shows a dialog. Resolves with true if the user confirms. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>

type DialogProps = DialogOptions & { onAnswer: (isConfirmed: boolean) => void }

const [DialogContext, useDialog] = createRequiredContext<ShowDialog>("DialogProvider")

export { useDialog }

function Dialog({
  icon,
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: DialogProps) {
  const { t } = useTranslation()
  useBackButton(() => onAnswer(false))

  return (
    <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-6 py-12"
      >
        <View role="alertdialog" aria-modal aria-label={title} className="w-full max-w-[380px]">
          <NoticeCard
            icon={icon}
            tone={isDestructive ? "danger" : "primary"}
            title={title}
            message={message}
          >
            {details}
            <View className="mt-1 gap-2">
              <Button
                label={confirmLabel}
                variant={isDestructive ? "danger" : "primary"}
                onPress={() => onAnswer(true)}
              />
              {cancelLabel !== null && (
                <Button
                  label={cancelLabel ?? t("common.cancel")}
                  variant="outline"
                  onPress={() => onAnswer(false)}
                />
              )}
            </View>
          </NoticeCard>
        </View>
      </ScrollView>
    </Animated.View>
  )
}

/** Renders dialogs in the component tree, because a native modal would cover toasts and sheets. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<DialogProps | null>(null)
  const resolveRef = useRef<DialogProps["onAnswer"]>(null)

  const showDialog = useCallback<ShowDialog>((options) => {
    Keyboard.dismiss()
    return new Promise((resolve) => {
      function onAnswer(isConfirmed: boolean) {
        setDialog(null)
        resolve(isConfirmed)
      }
      // A dialog that is still open is replaced, which counts as a cancellation.
      resolveRef.current?.(false)
      resolveRef.current = resolve
      setDialog({ ...options, onAnswer })
    })
  }, [])

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={dialog !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  )
}
