import { Button } from '@/components/ui/button'
import { useRuntime } from '@/hooks/use-runtime'
import { WRITE_FAILURE_NOTICE, type Notice } from '@/lib/notices'
import { useMutation } from '@tanstack/react-query'
import Crosshair from 'lucide-react-native/icons/crosshair'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const SUCCESS_NOTICE: Notice = {
  severity: 'info',
  title: 'Reference set',
  message: 'Heights are now measured from here.',
}

const NO_READING_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t set the reference',
  message: 'There’s no air pressure reading just now. Try again in a moment.',
}

export function ReferenceButton(): ReactElement {
  const { monitor, notices } = useRuntime()
  const hasBarometer = useStore(
    monitor.store,
    ({ pressureHpa }) =>
      pressureHpa.status !== 'unavailable' && pressureHpa.status !== 'noPermission'
  )
  const mutation = useMutation({
    mutationFn: () => monitor.setReference(),
    onSuccess: (isSet) => notices.showNotice(isSet ? SUCCESS_NOTICE : NO_READING_NOTICE),
    onError: () => notices.showNotice(WRITE_FAILURE_NOTICE),
  })
  return (
    <Button
      variant="outline"
      icon={Crosshair}
      label="Set reference here"
      disabled={!hasBarometer}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate()}
      className="grow px-2"
    />
  )
}
