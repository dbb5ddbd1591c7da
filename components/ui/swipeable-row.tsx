import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

interface SwipeableRowProps {
  /** A change closes the row, because a virtualised list reuses it for another item. */
  itemId: string
  testID?: string
  onPress(): void
  onDelete(): void
  children: ReactNode
}

/**
 * A pressable card that reveals Delete when swiped left. A long press and a screen reader action
 * also call `onDelete`.
 */
export function SwipeableRow({
  itemId,
  testID,
  onPress,
  onDelete,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null)
  const [openItemId, setOpenItemId] = useState<string | null>(null)
  const isOpen = openItemId === itemId
  if (openItemId !== null && !isOpen) setOpenItemId(null)

  useEffect(() => swipeable.current?.reset(), [itemId])

  function requestDeletion(): void {
    swipeable.current?.close()
    onDelete()
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableClose={() => setOpenItemId(null)}
      renderRightActions={() => <DeleteAction isRevealed={isOpen} onPress={requestDeletion} />}>
      <Pressable
        role="button"
        testID={testID}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDeletion}
        // Releasing a mouse after a swipe also reports a press.
        onPress={isOpen ? undefined : onPress}
        onLongPress={isOpen ? undefined : requestDeletion}
        className="flex-row items-center gap-3 rounded-2xl border border-border bg-card p-2.5 active:bg-muted">
        {children}
      </Pressable>
    </Swipeable>
  )
}

interface DeleteActionProps {
  isRevealed: boolean
  onPress(): void
}

function DeleteAction({ isRevealed, onPress }: DeleteActionProps): ReactElement {
  return (
    <View aria-hidden={!isRevealed} className="pl-2">
      <Pressable
        role="button"
        tabIndex={isRevealed ? 0 : -1}
        onPress={onPress}
        className="min-w-20 flex-1 items-center justify-center gap-1 rounded-2xl bg-destructive px-3 active:opacity-70">
        <Icon as={Trash} color="primary-foreground" />
        <Text className="font-sans-semibold text-sm text-primary-foreground">Delete</Text>
      </Pressable>
    </View>
  )
}
