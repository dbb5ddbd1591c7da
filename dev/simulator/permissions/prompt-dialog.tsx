import type { PermissionPrompt } from '@/dev/simulator/permissions'
import { useSimulator } from '@/dev/simulator/use-simulator'
import type { PermissionName, PermissionStatus } from '@/lib/device/permissions'
import type { ReactElement } from 'react'
import { Pressable, Text, View } from 'react-native'

const REQUESTS: Record<PermissionName, string> = {
  motion: 'access your motion and fitness activity',
  locationWhenInUse: 'use your location while you use the app',
  locationAlways: 'use your location even when you are not using the app',
  microphone: 'access the microphone',
  speechRecognition: 'use speech recognition',
  camera: 'access the camera',
  notifications: 'send you notifications',
}

/** Uses the system font and colours, so that it is not mistaken for a part of the app. */
export function PromptDialog({ name, onAnswer }: PermissionPrompt): ReactElement {
  const { permissions, services } = useSimulator().device
  // iOS prompts once. Android prompts again after the first refusal.
  const canPromptAgain =
    services.system.platform === 'android' && permissions.store.getState()[name] === 'undetermined'
  const answers: Record<string, PermissionStatus> = {
    Allow: 'granted',
    ...(name === 'locationWhenInUse' && { 'Allow approximate only': 'approximate' }),
    'Don’t allow': canPromptAgain ? 'denied' : 'blocked',
  }
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/50">
      <View
        role="alertdialog"
        aria-label="System permission"
        aria-modal
        className="w-[270px] overflow-hidden rounded-2xl bg-zinc-100">
        <View className="gap-1 p-4">
          <Text className="text-center text-md font-semibold text-black">
            {`Allow “Clamour” to ${REQUESTS[name]}?`}
          </Text>
          <Text className="text-center text-sm text-zinc-600">
            Simulated. Your computer is not asked for anything.
          </Text>
        </View>
        {Object.entries(answers).map(([label, status]) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => onAnswer(status)}
            className="h-11 items-center justify-center border-t border-zinc-300 active:bg-zinc-200">
            <Text className="text-md text-blue-700">{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  )
}
