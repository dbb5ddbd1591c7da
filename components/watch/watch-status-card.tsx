export function WatchStatusCard(): null {
  return null
}
