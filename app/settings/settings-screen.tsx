// SCAFFOLD
export function SettingsScreen() {
  return null
}
