export function PermissionOverlay(): null {
  return null
}
