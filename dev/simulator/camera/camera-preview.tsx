import { paintScene, type Scene } from '@/dev/simulator/camera/scene-painter'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/dev/world/street/shapes'
import type { CameraPreviewProps } from '@/lib/device/views'
import { useEffect, useRef, type ReactElement } from 'react'
import { shallow } from 'zustand/shallow'

const REPAINT_INTERVAL_MS = 66

export function CameraPreview({ isActive }: CameraPreviewProps): ReactElement | null {
  return isActive ? <SceneCanvas /> : null
}

function SceneCanvas(): ReactElement {
  const { camera, device } = useSimulator()
  const canvasRef = useRef<HTMLCanvasElement>(null)

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d')
    let paintedScene: Scene | undefined
    function repaintCanvas(): void {
      const scene = camera.sceneSource.getScene()
      if (context && !shallow(scene, paintedScene)) paintScene(context, scene)
      paintedScene = scene.media instanceof HTMLVideoElement ? undefined : scene
    }
    repaintCanvas()
    const intervalId = setInterval(repaintCanvas, REPAINT_INTERVAL_MS)
    device.walk.camera.store.setState({ isReady: true })
    return () => {
      clearInterval(intervalId)
      device.walk.camera.store.setState({ isReady: false })
    }
  }, [camera, device])

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      width={Math.round(SCENE_WIDTH * devicePixelRatio)}
      height={Math.round(SCENE_HEIGHT * devicePixelRatio)}
      className="absolute inset-0 size-full object-cover"
    />
  )
}
