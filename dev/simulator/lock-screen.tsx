export function LockScreen(): null {
  return null
}
