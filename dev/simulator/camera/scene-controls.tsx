import { Text } from '@/components/ui/text'
import { ButtonGrid, PanelButton, SelectRow, SwitchRow } from '@/dev/simulator/panel/controls'
import { useSimulator } from '@/dev/simulator/use-simulator'
import ImageIcon from 'lucide-react-native/icons/image'
import Webcam from 'lucide-react-native/icons/webcam'
import { useRef, type ChangeEvent, type ReactElement } from 'react'
import { useStore } from 'zustand'

const SUBJECT_OPTIONS = [
  { value: 'none', label: 'Empty street' },
  { value: 'pedestrian', label: 'Pedestrian' },
  { value: 'vehicle', label: 'Large vehicle' },
] as const

export function SceneControls(): ReactElement {
  const { sceneSource } = useSimulator().camera
  const { subject, media, isLensCovered, errorMessage } = useStore(sceneSource.store)
  const fileInputRef = useRef<HTMLInputElement>(null)
  const mediaOption = {
    value: 'media',
    label: media instanceof ImageBitmap ? 'Photo' : 'Webcam',
  } as const

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0]
    if (file) void sceneSource.showPhoto(file)
    // Choosing the same file again must fire another change.
    target.value = ''
  }

  return (
    <>
      <SelectRow
        label="What is ahead"
        options={media ? [...SUBJECT_OPTIONS, mediaOption] : SUBJECT_OPTIONS}
        value={media ? 'media' : subject}
        onChange={(value) => value !== 'media' && sceneSource.showStreet(value)}
      />
      <ButtonGrid>
        <PanelButton
          label="Use the webcam"
          icon={Webcam}
          onPress={() => void sceneSource.showWebcam()}
        />
        <PanelButton
          label="Choose a photo"
          icon={ImageIcon}
          onPress={() => fileInputRef.current?.click()}
        />
      </ButtonGrid>
      <input
        ref={fileInputRef}
        type="file"
        accept="image/*"
        aria-label="Photo file"
        hidden
        onChange={handleFileChange}
      />
      {errorMessage ? (
        <Text role="alert" variant="secondary" className="text-destructive">
          {errorMessage}
        </Text>
      ) : null}
      <SwitchRow
        label="Cover the lens"
        isOn={isLensCovered}
        onChange={(value) => sceneSource.store.setState({ isLensCovered: value })}
      />
    </>
  )
}
