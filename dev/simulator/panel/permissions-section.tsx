export function PermissionsSection(): null {
  return null
}
