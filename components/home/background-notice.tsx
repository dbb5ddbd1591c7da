export function BackgroundNotice(): null {
  return null
}
