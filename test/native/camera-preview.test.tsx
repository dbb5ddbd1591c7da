import { createCameraPreview } from '@/adapters/camera/camera-preview'
import { createVirtualClock } from '@/dev/fakes/virtual-clock'
import { act, render, screen } from '@testing-library/react-native'
import { Component } from 'react'

class CameraView extends Component {
  render() {
    return null
  }
}

test('the preview is ready only while its camera runs, and remounts after a failure', () => {
  const clock = createVirtualClock({ epochMs: 0, yieldToEventLoop: async () => {} })
  const setPreview = jest.fn()
  const CameraPreview = createCameraPreview(CameraView, { setPreview }, clock)
  const queryView = () => screen.UNSAFE_queryByType(CameraView)

  render(<CameraPreview isActive />)
  expect(queryView().props).toMatchObject({ animateShutter: false, facing: 'back' })
  expect(setPreview).not.toHaveBeenCalled()

  act(() => queryView().props.onMountError({ message: 'in use' }))
  expect(queryView()).toBeNull()
  act(() => clock.advanceTimeSync(2000))
  queryView().props.onCameraReady()
  expect(setPreview.mock.lastCall[0].view).toBe(queryView().instance)

  screen.rerender(<CameraPreview isActive={false} />)
  expect(queryView()).toBeNull()
  expect(setPreview).toHaveBeenLastCalledWith(null)
})
