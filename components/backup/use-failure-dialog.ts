import { useTranslation } from "react-i18next"
import { useDialog } from "@/components/ui/dialog"
import { MAX_BACKUP_MEGABYTES } from "@/lib/backup/backup-file"
import type { BackupFailure } from "@/store/backup-store"

const RETRY_LABEL_KEYS = {
  too_large: "backup.chooseAnotherFile",
  not_recognized: "backup.chooseAnotherFile",
  read_failed: "common.tryAgain",
  save_failed: "common.tryAgain",
  share_failed: "common.tryAgain",
  snapshot_damaged: null,
} as const

/** Explains `failure`, and calls `retryAction` if the user asks for that. */
type ShowFailure = (failure: BackupFailure, retryAction: () => Promise<void>) => Promise<void>

export function useFailureDialog(): ShowFailure {
  const { t } = useTranslation()
  const showDialog = useDialog()

  return async (failure, retryAction) => {
    const { reason } = failure
    if (reason === "cancelled") return

    const message =
      reason === "not_recognized"
        ? t(`backup.failures.not_recognized.${failure.defect.cause}`, failure.defect)
        : t(`backup.failures.${reason}.message`, { megabytes: MAX_BACKUP_MEGABYTES })
    const retryLabelKey = RETRY_LABEL_KEYS[reason]
    const isConfirmed = await showDialog({
      icon: "alert-circle-outline",
      title: t(`backup.failures.${reason}.title`),
      message,
      confirmLabel: t(retryLabelKey ?? "common.close"),
      cancelLabel: retryLabelKey ? t("common.cancel") : null,
    })
    if (isConfirmed && retryLabelKey) await retryAction()
  }
}
