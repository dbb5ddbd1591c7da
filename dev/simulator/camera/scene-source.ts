import type { Scene } from '@/dev/simulator/camera/scene-painter'
import type { World } from '@/dev/world'
import type { StreetSubject } from '@/dev/world/street'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface SceneSourceState extends Required<Pick<Scene, 'subject' | 'media' | 'isLensCovered'>> {
  errorMessage: string | null
}

/** What is in front of the lens. A source that cannot be opened leaves the current one in place. */
export interface SceneSource {
  store: StoreApi<SceneSourceState>
  getScene(): Scene
  showStreet(subject: StreetSubject): void
  showWebcam(): Promise<void>
  showPhoto(file: File): Promise<void>
}

export function createSceneSource(world: World): SceneSource {
  const store = createStore<SceneSourceState>(() => ({
    subject: 'none',
    media: null,
    isLensCovered: false,
    errorMessage: null,
  }))

  function replaceSource(media: SceneSourceState['media'], subject: StreetSubject = 'none'): void {
    const previousMedia = store.getState().media
    store.setState({ media, subject, errorMessage: null })
    if (previousMedia instanceof HTMLVideoElement) {
      for (const track of (previousMedia.srcObject as MediaStream).getTracks()) track.stop()
    } else {
      previousMedia?.close()
    }
  }

  return {
    store,
    getScene() {
      const { odometerM, headingDeg } = world.state
      return { ...store.getState(), odometerM, headingDeg }
    },
    showStreet: (subject) => replaceSource(null, subject),
    showWebcam: () =>
      openWebcam().then(replaceSource, () =>
        store.setState({
          errorMessage:
            'Couldn’t open the webcam. Check that there is one and that this page may use it.',
        })
      ),
    showPhoto: (file) =>
      createImageBitmap(file).then(replaceSource, () =>
        store.setState({ errorMessage: `Couldn’t read ${file.name} as an image.` })
      ),
  }
}

async function openWebcam(): Promise<HTMLVideoElement> {
  const srcObject = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  })
  const video = Object.assign(document.createElement('video'), {
    srcObject,
    muted: true,
    playsInline: true,
  })
  await video.play()
  return video
}
