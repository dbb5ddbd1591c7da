export function WalkSection(): null {
  return null
}
