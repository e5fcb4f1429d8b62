// SCAFFOLD
export function FreeOrdersBanner() {
  return null
}
