import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"
import { useDialog } from "./dialog"

/** Returns a function that asks whether to discard unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation()
  const showDialog = useDialog()
  return () =>
    showDialog({
      icon: "create-outline",
      title: t("unsavedChanges.title"),
      message: t("unsavedChanges.message"),
      confirmLabel: t("unsavedChanges.discard"),
      cancelLabel: t("unsavedChanges.keepEditing"),
      isDestructive: true,
    })
}

type LeaveScreen = (navigate?: () => void) => void

/**
 * Asks before back, swipe or close removes a screen that `hasUnsavedChanges`. Returns a function
 * that leaves without asking, to call after a save. Calls after the first are ignored.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): LeaveScreen {
  const navigation = useNavigation()
  const confirmDiscard = useDiscardConfirmation()
  const isLeavingRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return (navigate = navigation.goBack) => {
    if (isLeavingRef.current) return
    isLeavingRef.current = true
    navigate()
  }
}
