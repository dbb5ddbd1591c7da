import { ThemeRoot, usePalette } from '@/components/ui/theme'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

/** The case rings and trembles for each haptic. */
export function WatchCase({ children }: { children: ReactNode }): ReactElement {
  const { haptics } = useSimulator().watch
  const { primary } = usePalette()
  const isMotionReduced = useReducedMotion()
  const caseRef = useRef<HTMLDivElement>(null)

  useEffect(
    () =>
      haptics.subscribe(() => {
        const boxShadow = [`0 0 0 2px ${primary}`, '0 0 0 18px transparent']
        caseRef.current?.animate({ boxShadow }, { duration: 600, iterations: 2 })
        if (isMotionReduced) return
        const rotate = ['0deg', '-2deg', '2deg', '0deg']
        caseRef.current?.animate({ rotate }, { duration: 110, iterations: 4 })
      }),
    [haptics, primary, isMotionReduced]
  )

  return (
    <View className="items-center">
      <View className="-mb-1 h-10 w-[116px] rounded-t-[20px] bg-success" />
      <div
        ref={caseRef}
        className="relative z-10 flex rounded-[48px] border-2 border-[#4A423D] bg-[#0C0A09] p-1.5">
        <View className="absolute -right-1.5 top-14 h-9 w-1.5 rounded-r bg-[#4A423D]" />
        <ThemeRoot
          scheme="dark"
          className="h-[244px] w-[176px] overflow-hidden rounded-[40px] bg-black">
          {children}
        </ThemeRoot>
      </div>
      <View className="-mt-1 h-10 w-[116px] rounded-b-[20px] bg-success" />
    </View>
  )
}
