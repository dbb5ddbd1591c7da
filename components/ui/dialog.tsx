import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Overlay } from '@/components/ui/overlay'
import { Text } from '@/components/ui/text'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface DialogProps {
  title: string
  role?: 'dialog' | 'alertdialog'
  onDismiss(): void
  /** Buttons that stay in view while `children` scroll. */
  actions: ReactNode
  children: ReactNode
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, role, onDismiss, actions, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Overlay label={title} role={role} onDismiss={onDismiss}>
      <View
        className="flex-1 items-center justify-center px-4"
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          className="absolute inset-0 bg-scrim"
        />
        <Card className="w-full max-w-sm shrink rounded-3xl p-0">
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}

            contentContainerClassName="gap-3 px-5 pb-2 pt-5">
            <Text variant="heading">{title}</Text>
            {children}
          </ScrollView>
          <View className="gap-2 px-5 pb-5 pt-3">{actions}</View>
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
    <Dialog
      title={title}
      role="alertdialog"
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button variant="outline" label={cancelLabel} onPress={onCancel} />
        </>
      }>
      <Text className="text-muted-foreground">{message}</Text>
    </Dialog>
  )
}
