export interface CameraPreviewProps {
  /** False releases the camera. The view fills its parent. */
  isActive: boolean
}

export interface TimePickerProps {
  /** Names the control for screen readers. */
  label: string
  minuteOfDay: number
  textColor: string
  accentColor: string
  onChange(minuteOfDay: number): void
}
