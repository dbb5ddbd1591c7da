import type { PermissionName } from '@/lib/device/permissions'
import type { LucideIcon } from 'lucide-react-native'
import Activity from 'lucide-react-native/icons/activity'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bell from 'lucide-react-native/icons/bell'
import Camera from 'lucide-react-native/icons/camera'
import DoorOpen from 'lucide-react-native/icons/door-open'
import MapPin from 'lucide-react-native/icons/map-pin'
import Mic from 'lucide-react-native/icons/mic'

interface PermissionDisplay {
  label: string
  icon: LucideIcon
  /** What the permission is used for. */
  purpose: string
  /** What is off without it. */
  consequence: string
}

export const PERMISSION_DISPLAY: Record<PermissionName, PermissionDisplay> = {
  motion: {
    label: 'Motion',
    icon: Activity,
    purpose: 'Floor changes, shakes, magnets and steps.',
    consequence: 'No floor changes, shakes, magnets or steps.',
  },
  locationWhenInUse: {
    label: 'Location',
    icon: MapPin,
    purpose: 'Heading, weather, places and walks.',
    consequence: 'No heading, weather, places or walks.',
  },
  locationAlways: {
    label: 'Background location',
    icon: DoorOpen,
    purpose: 'Place exits while Clamour is closed.',
    consequence: 'Place exits only while Clamour or its monitoring is running.',
  },
  microphone: {
    label: 'Microphone',
    icon: Mic,
    purpose: 'Asking questions out loud.',
    consequence: 'Typed questions only.',
  },
  speechRecognition: {
    label: 'Speech recognition',
    icon: AudioLines,
    purpose: 'Turning your voice into words, on this device.',
    consequence: 'Typed questions only.',
  },
  camera: {
    label: 'Camera',
    icon: Camera,
    purpose: 'Pictures and warnings on a walk.',
    consequence: 'No walks.',
  },
  notifications: {
    label: 'Notifications',
    icon: Bell,
    purpose: 'A note when you leave a place.',
    consequence: 'No note when you leave a place.',
  },
}

export const FOREGROUND_ONLY_MESSAGE = 'Monitoring works only while Clamour is open.'
