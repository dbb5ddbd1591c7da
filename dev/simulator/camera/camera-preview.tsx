export function CameraPreview(): null {
  return null
}
