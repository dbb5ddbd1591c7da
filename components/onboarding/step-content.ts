import type { CompanionState } from '@/components/brand/companion'
import type { ListRowProps } from '@/components/ui/list-row'
import type { SystemService } from '@/lib/device/system'
import type { OnboardingStep } from '@/lib/onboarding'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Camera from 'lucide-react-native/icons/camera'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Compass from 'lucide-react-native/icons/compass'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Footprints from 'lucide-react-native/icons/footprints'
import KeyRound from 'lucide-react-native/icons/key-round'
import Keyboard from 'lucide-react-native/icons/keyboard'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Lock from 'lucide-react-native/icons/lock'
import MapPin from 'lucide-react-native/icons/map-pin'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Moon from 'lucide-react-native/icons/moon'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Vibrate from 'lucide-react-native/icons/vibrate'
import Volume2 from 'lucide-react-native/icons/volume-2'

interface StepContent {
  pose: CompanionState
  title: string
  message: string
  rows: ListRowProps[]
}

const INTRODUCTION_ROWS: ListRowProps[] = [
  {
    icon: Lock,
    title: 'Everything stays on this device',
    description: 'No account, no tracking. Only rounded coordinates leave it, for the weather.',
  },
  {
    icon: LifeBuoy,
    title: 'My judgements are aids only',
    description: 'They guarantee neither safety nor accuracy.',
  },
]
const SILENCE_HINT = 'Tap the bell to hush me for an hour, or set quiet hours in Settings.'
const NOTIFICATION_ROWS: ListRowProps[] = [
  { icon: Bell, title: 'A note when you leave a place' },
  { icon: Moon, title: 'Silent during quiet hours' },
]

const IOS_CONTENT: Record<OnboardingStep, StepContent> = {
  introduction: {
    pose: 'idle',
    title: 'Hello, dear. I’m Pearl.',
    message: 'I notice stairs, shakes, magnets and you leaving the house. And I do like to say so.',
    rows: [
      ...INTRODUCTION_ROWS,
      { icon: Volume2, title: 'I speak despite the silent switch', description: SILENCE_HINT },
    ],
  },
  motion: {
    pose: 'idle',
    title: 'Shall I keep an eye on the stairs, dear?',
    message: 'Your phone will ask once. The readings never leave it.',
    rows: [
      { icon: ArrowUpDown, title: 'Stairs and lifts' },
      { icon: Vibrate, title: 'Hard shakes and nearby magnets' },
      { icon: Footprints, title: 'Today’s steps' },
    ],
  },
  locationWhenInUse: {
    pose: 'listening',
    title: 'And where exactly are we, may I ask?',
    message: 'Choose precise location. The weather service only ever gets it to about a kilometre.',
    rows: [
      { icon: MapPin, title: 'Your places and walks' },
      { icon: Compass, title: 'Which way you’re facing' },
      { icon: CloudSun, title: 'The weather, when you ask' },
    ],
  },
  locationAlways: {
    pose: 'idle',
    title: 'Shall I catch you on your way out?',
    message:
      'Allow location at all times, and I’ll notice you leaving even when Clamour is closed.',
    rows: [
      { icon: DoorOpen, title: 'A word as you leave a place' },
      { icon: KeyRound, title: 'Your reminder: keys, wallet, umbrella' },
    ],
  },
  microphone: {
    pose: 'listening',
    title: 'Would you like to talk back, for once?',
    message: 'I listen only after you tap the microphone, and I keep no recordings.',
    rows: [
      { icon: MessageCircle, title: 'Ask me things out loud' },
      { icon: Keyboard, title: 'Typing works either way' },
    ],
  },
  speechRecognition: {
    pose: 'listening',
    title: 'May I make out what you’re saying?',
    message: 'Your phone’s standard wording mentions sending speech to Apple. Clamour never does.',
    rows: [
      { icon: AudioLines, title: 'Your question, turned into words' },
      { icon: Lock, title: 'On this device, or not at all' },
    ],
  },
  camera: {
    pose: 'alert',
    title: 'Shall I look where you’re going?',
    message: 'The camera runs only during a walk that you start. The pictures stay on this device.',
    rows: [
      { icon: Camera, title: 'A picture at intervals as you walk' },
      { icon: TriangleAlert, title: 'Approximate warnings of people, large objects and darkness' },
    ],
  },
  notifications: {
    pose: 'idle',
    title: 'And may I leave you the odd note?',
    message: 'For when your phone is in a bag and you can’t hear me. Never news, never offers.',
    rows: NOTIFICATION_ROWS,
  },
}

export const STEP_CONTENT: Record<SystemService['platform'], typeof IOS_CONTENT> = {
  ios: IOS_CONTENT,
  android: {
    ...IOS_CONTENT,
    introduction: {
      ...IOS_CONTENT.introduction,
      rows: [
        ...INTRODUCTION_ROWS,
        { icon: Volume2, title: 'I speak out loud', description: SILENCE_HINT },
      ],
    },
    notifications: {
      ...IOS_CONTENT.notifications,
      rows: [...NOTIFICATION_ROWS, { icon: BellOff, title: 'Hush me without opening Clamour' }],
    },
  },
}
