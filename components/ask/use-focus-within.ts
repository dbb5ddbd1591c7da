import { useRuntime } from '@/hooks/use-runtime'
import { useEffect, useState } from 'react'

/** Spans the gap between the blur of one control and the focus of the next. */
const BLUR_DELAY_MS = 100

interface FocusWithin {
  /** True from the focus of the field until focus leaves its container. */
  hasFocus: boolean
  onFieldFocus(): void
  onContainerFocus(): void
  onBlur(): void
}

export function useFocusWithin(): FocusWithin {
  const { clock } = useRuntime().services
  const [state, setState] = useState<'outside' | 'inside' | 'leaving'>('outside')
  useEffect(() => {
    if (state !== 'leaving') return undefined
    return clock.setTimeout(() => setState('outside'), BLUR_DELAY_MS)
  }, [clock, state])
  return {
    hasFocus: state !== 'outside',
    onFieldFocus: () => setState('inside'),
    onContainerFocus: () => setState((current) => (current === 'leaving' ? 'inside' : current)),
    onBlur: () => setState((current) => (current === 'inside' ? 'leaving' : current)),
  }
}
