import { ListCard } from "@/components/ui/card"
import { ListRow } from "@/components/ui/list-row"
import { GroupLabel } from "@/components/ui/section-header"
import type { Snapshot } from "@/lib/backup/recovery-file-names"
import { useBackupFormatters } from "./use-backup-formatters"

type SnapshotGroupProps = {
  title: string
  snapshots: Snapshot[]
  onSelect: (snapshot: Snapshot) => void
}

/** Lists `snapshots` with their dates and record counts. Renders nothing if there are none. */
export function SnapshotGroup({ title, snapshots, onSelect }: SnapshotGroupProps) {
  const { formatDateTime, formatRecordCounts } = useBackupFormatters()
  if (snapshots.length === 0) return null

  return (
    <>
      <GroupLabel title={title} />
      <ListCard>
        {snapshots.map((snapshot) => (
          <ListRow
            key={snapshot.fileName}
            icon={snapshot.isRetained ? "bookmark-outline" : "time-outline"}
            label={formatDateTime(snapshot.createdAt)}
            description={formatRecordCounts(snapshot.counts)}
            onPress={() => onSelect(snapshot)}
          />
        ))}
      </ListCard>
    </>
  )
}
