import type { MeasurementSet } from "../schema"

function serializeContent({ id, notes, values }: MeasurementSet): string {
  return JSON.stringify([id, notes, values.map(({ label, unit, value }) => [label, unit, value])])
}

/** Returns true if `snapshot` was copied from `set`, and `set` has not been corrected since. */
export function isSnapshotOf(snapshot: MeasurementSet, set: MeasurementSet): boolean {
  return serializeContent(snapshot) === serializeContent(set)
}
