export function StatusButton(): null {
  return null
}
