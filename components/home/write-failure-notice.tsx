import { Banner } from '@/components/ui/banner'
import { useRuntime } from '@/hooks/use-runtime'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

/** Stays until a write succeeds, because the failure may have happened with the screen locked. */
export function WriteFailureNotice(): ReactElement | null {
  const hasWriteFailure = useStore(useRuntime().remarks.store, (state) => state.hasWriteFailure)
  if (!hasWriteFailure) return null
  return (
    <Banner
      severity="warning"
      title="Remarks aren’t being saved"
      message="Free up some space on your phone. Pearl still speaks in the meantime."
    />
  )
}
