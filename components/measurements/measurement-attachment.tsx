// SCAFFOLD
import type { MeasurementSet } from "@/lib/schema"
export function MeasurementAttachment(_props: {
  customerId: string
  value: MeasurementSet | null
  onChange: (value: MeasurementSet | null) => void
}) {
  return null
}
