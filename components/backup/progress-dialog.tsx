import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { NoticeCard } from "@/components/ui/notice"
import { ProgressBar } from "@/components/ui/progress-bar"
import { useBackButton } from "@/components/ui/use-back-button"
import { useColors } from "@/providers/theme-provider"
import type { BackupProgress } from "@/store/backup-store"

const STEP_ICONS = {
  exporting: "share-outline",
  validating: "document-text-outline",
  saving: "storefront-outline",
} as const

/** Blocks touches and the back button, so that no edit is made to a shop that is being replaced. */
export function ProgressDialog({ step, fraction }: BackupProgress) {
  const { t } = useTranslation()
  const colors = useColors()
  const title = t(`backup.progress.${step}`)
  useBackButton(() => {})

  return (
    <View
      aria-modal
      role="alertdialog"
      aria-label={title}
      className="absolute inset-0 items-center justify-center bg-scrim px-6"
    >
      <View className="w-full max-w-[380px]">
        <NoticeCard
          icon={STEP_ICONS[step]}
          tone="primary"
          title={title}
          message={t("backup.progress.message")}
        >
          <View className="h-6 justify-center">
            {fraction === undefined ? (
              <ActivityIndicator aria-label={title} color={colors.primary} />
            ) : (
              <ProgressBar fraction={fraction} label={title} />
            )}
          </View>
        </NoticeCard>
      </View>
    </View>
  )
}
