import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'

/** A short message for the user, shown as a toast. */
export interface Notice {
  severity: 'info' | 'warning'
  title: string
  message?: string
}

export interface Notices {
  showNotice(notice: Notice): void
  subscribe(listener: (notice: Notice) => void): Unsubscribe
}

export const WRITE_FAILURE_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t save that',
  message: 'Your phone may be short of space. Free some up and try again.',
}

export function createNotices(): Notices {
  const { emit, subscribe } = createEmitter<Notice>()
  return { showNotice: emit, subscribe }
}
