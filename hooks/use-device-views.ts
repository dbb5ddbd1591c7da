import type { CameraPreviewProps, TimePickerProps } from '@/lib/device/views'
import { createContext, useContext, type ComponentType } from 'react'

/** Native views that the entry point hands in, as it does the services. */
export interface DeviceViews {
  CameraPreview: ComponentType<CameraPreviewProps>
  /** Shows a time, and opens the platform's picker when pressed. */
  TimePicker: ComponentType<TimePickerProps>
}

export const DeviceViewsContext = createContext<DeviceViews | null>(null)

export function useDeviceViews(): DeviceViews {
  const deviceViews = useContext(DeviceViewsContext)
  if (!deviceViews) throw new Error('useDeviceViews requires a DeviceViewsContext provider')
  return deviceViews
}
