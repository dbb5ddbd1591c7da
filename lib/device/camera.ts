export interface Camera {
  isReady(): boolean
}

export interface ModelRunner {
  loadModel(): Promise<void>
}

export interface FrameStore {
  /** A URI that expo-image can display, or null when the file at `imagePath` is missing. */
  resolveImageUri(imagePath: string): Promise<string | null>
}
