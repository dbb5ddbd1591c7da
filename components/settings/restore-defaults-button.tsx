import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/dialog'
import { useRuntime } from '@/hooks/use-runtime'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState, type ReactElement } from 'react'

export function RestoreDefaultsButton(): ReactElement {
  const { settings, notices } = useRuntime()
  const [isConfirming, setIsConfirming] = useState(false)

  function restoreDefaults(): void {
    setIsConfirming(false)
    // Shown first, so that the notice of a failed write replaces it.
    notices.showNotice({ severity: 'info', title: 'Defaults restored' })
    void settings.restoreDefaults()
  }

  return (
    <>
      <Button
        variant="outline"
        icon={RotateCcw}
        label="Restore defaults"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          title="Restore defaults?"
          message="This resets the detectors, voice speed, reply engine and walk interval, and turns quiet hours off. Your places, walks and remarks are kept."
          confirmLabel="Restore"
          onConfirm={restoreDefaults}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  )
}
