import { SettingCard } from '@/components/settings/setting-card'
import { SettingsPage } from '@/components/settings/settings-page'
import { Text } from '@/components/ui/text'
import Camera from 'lucide-react-native/icons/camera'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

const TOPICS = [
  {
    icon: Lock,
    title: 'What stays on this device',
    description:
      'Your places, walks, pictures, remarks, questions and settings. They are left out of cloud backups too. A paired watch gets your settings and Pearl’s remarks.',
  },
  {
    icon: CloudSun,
    title: 'The one thing that leaves',
    description:
      'To fetch the weather, Clamour sends your coordinates, rounded to about a kilometre, to Open-Meteo. Like any website, Open-Meteo sees your IP address, and its logs can hold those coordinates for 90 days.',
  },
  {
    icon: Mic,
    title: 'Your voice',
    description:
      'Pearl listens only after you tap the microphone. Your words are recognised and answered on this device, and no recording is kept.',
  },
  {
    icon: Camera,
    title: 'The camera',
    description:
      'It runs only during a walk. Pictures are checked on this device, and only those in your walk log are kept.',
  },
  {
    icon: Trash,
    title: 'Deleting',
    description:
      'What you delete is gone for good. “Delete all data” in Settings removes everything at once.',
  },
]

export function PrivacyScreen(): ReactElement {
  return (
    <SettingsPage
      title="Privacy"
      introduction="Clamour has no account, no ads, no tracking and no server of its own.">
      {TOPICS.map(({ icon, title, description }) => (
        <SettingCard key={title} icon={icon} title={title}>
          <Text>{description}</Text>
        </SettingCard>
      ))}
    </SettingsPage>
  )
}
