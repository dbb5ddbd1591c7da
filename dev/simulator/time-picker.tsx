export function TimePicker(): null {
  return null
}
