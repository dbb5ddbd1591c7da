import { MessageScreen } from '@/components/errors/message-screen'
import { usePalette } from '@/components/ui/theme'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

export function ErasingScreen(): ReactElement {
  const palette = usePalette()
  return (
    <MessageScreen pose="disabled" title="Deleting everything" message="This won’t take long.">
      <ActivityIndicator aria-label="Deleting" color={palette['muted-foreground']} />
    </MessageScreen>
  )
}
