import { Companion } from '@/components/brand/companion'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { ControlRow } from '@/dev/simulator/panel/controls'
import { Switch } from '@/components/ui/switch'
import { usePolledValue, useSimulator } from '@/dev/simulator/use-simulator'
import { getAltitudeText, getBubbleText } from '@/dev/watch/face'
import { lightFormat } from 'date-fns/lightFormat'
import type { ReactElement } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useStore } from 'zustand'

/** Follows the layout of `targets/watch/Views/HomeView.swift`. */
export function WatchScreen(): ReactElement {
  const { device, watch } = useSimulator()
  const { session, speech } = watch
  const state = useStore(session.store)
  const isSpeaking = useStore(speech.store, (speechState) => speechState.isSpeaking)
  const timeText = usePolledValue(() => lightFormat(device.clock.getEpochMs(), 'H:mm'))
  const altitudeText = usePolledValue(() => getAltitudeText(session) ?? '')
  const silentPose = session.isSensing() ? 'idle' : 'disabled'
  return (
    <>
      <Text className="px-6 pt-2 text-right font-sans-semibold text-sm">{timeText}</Text>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-2.5 pb-5">
        <View className="flex-row items-center justify-between">
          <Pressable
            role="button"
            aria-label="Stop the watch’s speech"
            onPress={speech.service.stopUtterance}>
            <Companion state={isSpeaking ? 'speaking' : silentPose} width={72} />
          </Pressable>
          <View className="items-end pr-1">
            <Text variant="caption">Altitude</Text>
            <Text testID="watch-altitude" className="font-mono text-md">
              {altitudeText || '—'}
            </Text>
          </View>
        </View>
        <View className="rounded-[14px] bg-card p-2.5">
          <Text testID="watch-bubble" className="font-serif text-sm">
            {getBubbleText(state)}
          </Text>
        </View>
        <View className="px-1">
          <ControlRow label="Monitoring">
            <Switch
              label="Watch monitoring"
              isOn={state.isMonitoring}
              onChange={session.setMonitoring}
            />
          </ControlRow>
        </View>
        <Button
          variant="muted"
          size="compact"
          label="Set reference here"
          disabled={altitudeText === ''}
          onPress={session.setReference}
          className="rounded-full px-1"
        />
      </ScrollView>
    </>
  )
}
