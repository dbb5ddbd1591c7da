export function PermissionNotice(): null {
  return null
}
