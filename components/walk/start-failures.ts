import { WRITE_FAILURE_NOTICE, type Notice } from '@/lib/notices'
import type { WalkStartFailure } from '@/lib/walk/types'

export const START_FAILURE_TEXTS: Record<WalkStartFailure, Omit<Notice, 'severity'>> = {
  cameraDenied: {
    title: 'Walks need the camera',
    message: 'It takes the frames and lets Pearl look ahead. Images stay on this phone.',
  },
  locationDenied: {
    title: 'Walks need your location',
    message: 'It measures the distance and marks where each frame was taken.',
  },
  locationApproximate: {
    title: 'Walks need your precise location',
    message: 'An approximate one can’t measure distance. Turn on precise location for Clamour.',
  },
  locationDisabled: {
    title: 'Location is switched off',
    message: 'Switch it on in your phone’s settings, then come back here.',
  },
  storageLow: {
    title: 'Storage is low',
    message: 'A walk needs at least 200 MB free. Delete some old walks or other files.',
  },
  writeFailed: { ...WRITE_FAILURE_NOTICE, title: 'Couldn’t start the walk' },
  alreadyRecording: {
    title: 'A walk is already in progress',
    message: 'Stop that one first.',
  },
}
