// SCAFFOLD
export function PlanCard() {
  return null
}
