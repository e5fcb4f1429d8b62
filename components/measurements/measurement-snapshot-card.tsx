// SCAFFOLD
import type { MeasurementSet } from "@/lib/schema"
export function MeasurementSnapshotCard(_props: { snapshot: MeasurementSet }) {
  return null
}
