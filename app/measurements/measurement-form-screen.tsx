// SCAFFOLD
export function MeasurementFormScreen() {
  return null
}
