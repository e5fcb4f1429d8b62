// SCAFFOLD
export function StatisticsScreen() {
  return null
}
