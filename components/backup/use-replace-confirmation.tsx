import { useTranslation } from "react-i18next"
import { useDialog } from "@/components/ui/dialog"
import { countRecords, type RecordCounts } from "@/lib/backup/record-counts"
import { canSnapshotDocument } from "@/lib/backup/snapshot-policy"
import { useShopStoreApi } from "@/providers/shop-provider"
import type { ShopState } from "@/store/shop-store"
import { RecordCountTable } from "./record-count-table"

const ACTIONS = {
  import: { icon: "download-outline", confirmKey: "backup.replace.confirmImport" },
  restore: { icon: "time-outline", confirmKey: "backup.restore" },
} as const

type Replacement = { action: keyof typeof ACTIONS; caption: string; counts: RecordCounts }

function selectMessageKey({ document, loadStatus }: ShopState) {
  if (loadStatus === "failed") return "unreadable"
  if (document.onboardingStep) return "firstLaunch"
  return canSnapshotDocument(document) ? "withRecords" : "withoutRecords"
}

/** Returns a function that shows a replacement beside what it replaces, and asks to confirm it. */
export function useReplaceConfirmation(): (replacement: Replacement) => Promise<boolean> {
  const { t } = useTranslation()
  const showDialog = useDialog()
  const shopStore = useShopStoreApi()

  return ({ action, caption, counts }) => {
    const state = shopStore.getState()
    const { shopName } = state.document.profile
    const hasRecords = canSnapshotDocument(state.document)
    const currentColumn = {
      title: t("backup.replace.currentColumn"),
      counts: countRecords(state.document),
    }
    const newColumn = { title: t(`backup.replace.${action}Column`), counts }
    const columns = hasRecords ? [currentColumn, newColumn] : [newColumn]

    return showDialog({
      icon: ACTIONS[action].icon,
      title: t(`backup.replace.${action}Title`),
      message: t(`backup.replace.${selectMessageKey(state)}`, { shopName }),
      details: <RecordCountTable caption={caption} columns={columns} />,
      confirmLabel: t(hasRecords ? "backup.replace.confirmReplace" : ACTIONS[action].confirmKey),
      isDestructive: hasRecords,
    })
  }
}
