import { Button } from '@/components/ui/button'
import { useRuntime } from '@/hooks/use-runtime'
import type { ReactElement } from 'react'

export function StatusButton(): ReactElement {
  const { replies } = useRuntime()
  return (
    <Button
      label="How are things now?"
      onPress={() => void replies.requestStatus()}
      className="grow px-2"
    />
  )
}
