import { useEffect, useLayoutEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MENDED_BOOK_ILLUSTRATION } from "@/components/backup/backup-illustrations"
import { SnapshotGroup } from "@/components/backup/snapshot-group"
import { useBackupImport } from "@/components/backup/use-backup-import"
import { useFailureDialog } from "@/components/backup/use-failure-dialog"
import { useSnapshotRestore } from "@/components/backup/use-snapshot-restore"
import { Button } from "@/components/ui/button"
import { ListCard } from "@/components/ui/card"
import { useDialog } from "@/components/ui/dialog"
import { EmptyState } from "@/components/ui/empty-state"
import { ListRow } from "@/components/ui/list-row"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { GroupLabel } from "@/components/ui/section-header"
import { hideToast, showToast } from "@/components/ui/toast"
import { getLanguageForDirection } from "@/lib/bidi"
import { useBackupStore, useSnapshotStore } from "@/providers/backup-provider"
import { useServices } from "@/providers/services-provider"
import { useShopStore } from "@/providers/shop-provider"

function NewShopRow() {
  const { t } = useTranslation()
  const showDialog = useDialog()
  const showFailure = useFailureDialog()
  const startNewShop = useBackupStore((state) => state.startNewShop)

  async function saveNewShop(): Promise<void> {
    const result = await startNewShop()
    if (!result.ok) await showFailure(result, saveNewShop)
  }

  async function confirmNewShop() {
    const isConfirmed = await showDialog({
      icon: "storefront-outline",
      title: t("backup.recovery.newShopTitle"),
      message: t("backup.recovery.newShopMessage"),
      confirmLabel: t("backup.recovery.newShopConfirm"),
      isDestructive: true,
    })
    if (isConfirmed) await saveNewShop()
  }

  return (
    <ListRow
      isDestructive
      icon="storefront-outline"
      label={t("backup.recovery.startNewShop")}
      onPress={confirmNewShop}
    />
  )
}

/** The only screen after a failed read. Nothing is stored until the user picks one of its actions. */
export function RecoveryScreen() {
  const { t } = useTranslation()
  const importBackup = useBackupImport()
  const { restoreAfterConfirmation } = useSnapshotRestore()
  const snapshots = useSnapshotStore((state) => state.snapshots)
  const loadDocument = useShopStore((state) => state.loadDocument)
  const setLanguage = useShopStore((state) => state.setLanguage)
  const { isRtl } = useServices().layoutDirection
  const [isLoading, setIsLoading] = useState(false)

  // The shop's language is unreadable, but the layout direction that it set is stored separately.
  useLayoutEffect(() => {
    setLanguage(getLanguageForDirection(isRtl))
  }, [isRtl, setLanguage])

  // A successful load unmounts this screen, so each load that ends here has failed.
  useEffect(() => {
    if (isLoading) return
    showToast({ kind: "error", message: t("backup.recovery.toast") })
    return hideToast
  }, [isLoading, t])

  async function retryLoad() {
    setIsLoading(true)
    await loadDocument()
    setIsLoading(false)
  }

  return (
    <Screen>
      <ScrollBody width="form">
        {/* Keeps EmptyState from growing, which would push the options under the toast. */}
        <View className="-mb-4">
          <EmptyState
            isCompact={snapshots.length > 0}
            illustration={MENDED_BOOK_ILLUSTRATION}
            title={t("backup.recovery.title")}
            message={t("backup.recovery.message")}
          >
            <Button
              label={t("common.tryAgain")}
              icon="refresh"
              isBusy={isLoading}
              onPress={retryLoad}
            />
          </EmptyState>
        </View>
        <SnapshotGroup
          title={t("backup.recovery.snapshots")}
          snapshots={snapshots}
          onSelect={restoreAfterConfirmation}
        />
        <GroupLabel title={t("backup.recovery.otherOptions")} />
        <ListCard>
          <ListRow
            icon="download-outline"
            label={t("backup.importBackup")}
            onPress={importBackup}
          />
          <NewShopRow />
        </ListCard>
      </ScrollBody>
    </Screen>
  )
}
