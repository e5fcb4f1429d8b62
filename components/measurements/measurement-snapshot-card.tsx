import { useTranslation } from "react-i18next"
import type { MeasurementSet } from "@/lib/schema"
import { MeasurementCard } from "./measurement-card"
import { useSetFormatters } from "./use-set-formatters"

type MeasurementSnapshotCardProps = { snapshot: MeasurementSet }

/** The measurements that were copied into an order. */
export function MeasurementSnapshotCard({ snapshot }: MeasurementSnapshotCardProps) {
  const { t } = useTranslation()
  const { describeSet } = useSetFormatters()
  return (
    <MeasurementCard
      title={t("measurements.title")}
      subtitle={describeSet(snapshot)}
      set={snapshot}
    />
  )
}
