import { useBackupStore } from "@/providers/backup-provider"
import { useShopStore } from "@/providers/shop-provider"
import { OrderNumberReviewSheet } from "./order-number-review-sheet"
import { ProgressDialog } from "./progress-dialog"

/** Rendered over the navigator, because a restore unmounts the screen that started it. */
export function BackupOverlay() {
  const progress = useBackupStore((state) => state.progress)
  const isReviewPending = useBackupStore((state) => state.isOrderNumberReviewPending)
  const isOnboarded = useShopStore((state) => state.document.onboardingStep === undefined)

  return (
    <>
      {progress && <ProgressDialog {...progress} />}
      {isReviewPending && isOnboarded && <OrderNumberReviewSheet />}
    </>
  )
}
