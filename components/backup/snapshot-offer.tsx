import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { IconCircle } from "@/components/ui/icon-circle"
import { useSnapshotStore } from "@/providers/backup-provider"
import { useBackupFormatters } from "./use-backup-formatters"
import { useSnapshotRestore } from "./use-snapshot-restore"

/** Offers the newest snapshot, if any. It needs no confirmation, because it replaces no records. */
export function SnapshotOffer() {
  const { t } = useTranslation()
  const { formatDateTime, formatRecordCounts } = useBackupFormatters()
  const { restoreImmediately } = useSnapshotRestore()
  const snapshot = useSnapshotStore((state) => state.snapshots[0])
  if (!snapshot) return null

  return (
    <Card className="mb-3 gap-3 p-4">
      <View className="flex-row gap-3">
        <IconCircle icon="time-outline" tone="success" />
        <View className="flex-1">
          <AppText role="heading" weight="semibold">
            {t("backup.snapshots.found")}
          </AppText>
          <AppText variant="label" color="foreground-muted">
            {formatDateTime(snapshot.createdAt)}
          </AppText>
          <AppText variant="label" color="foreground-muted">
            {formatRecordCounts(snapshot.counts)}
          </AppText>
        </View>
      </View>
      <Button
        label={t("backup.snapshots.restoreShop")}
        variant="accent"
        onPress={() => restoreImmediately(snapshot)}
      />
    </Card>
  )
}
