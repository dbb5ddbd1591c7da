import { Icon } from '@/components/ui/icon'
import { ListRow, type ListRowProps } from '@/components/ui/list-row'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

interface LinkRowProps extends Omit<ListRowProps, 'children'> {
  /** Set when the link opens the browser. */
  isExternal?: boolean
  onPress(): void
}

export function LinkRow({ isExternal = false, onPress, ...props }: LinkRowProps): ReactElement {
  return (
    <Pressable role="link" onPress={onPress} className="active:opacity-70">
      <ListRow {...props}>
        <Icon as={isExternal ? ExternalLink : ChevronRight} color="muted-foreground" size={18} />
      </ListRow>
    </Pressable>
  )
}
