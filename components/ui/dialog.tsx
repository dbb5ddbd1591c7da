import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Overlay } from '@/components/ui/overlay'
import { Text } from '@/components/ui/text'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

interface DialogProps {
  title: string
  role?: 'dialog' | 'alertdialog'
  onDismiss(): void
  children: ReactNode
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, role, onDismiss, children }: DialogProps): ReactElement {
  return (
    <Overlay label={title} role={role} onDismiss={onDismiss}>
      <View className="flex-1 items-center justify-center px-5 py-16">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          className="absolute inset-0 bg-scrim"
        />
        <Card className="max-h-full w-full max-w-sm rounded-3xl p-0">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 p-5">
            <Text variant="heading">{title}</Text>
            {children}
          </ScrollView>
        </Card>
      </View>
    </Overlay>
  )
}

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isBusy?: boolean
  onConfirm(): void
  onCancel(): void
}

/** Confirms a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} role="alertdialog" onDismiss={onCancel}>
      <Text className="text-muted-foreground">{message}</Text>
      <View className="mt-2 gap-2">
        <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button variant="outline" label={cancelLabel} onPress={onCancel} />
      </View>
    </Dialog>
  )
}
