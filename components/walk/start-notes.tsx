import { Card, Separator } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { getGpsQuality, type GpsQuality } from '@/lib/walk-display/gps-quality'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Lock from 'lucide-react-native/icons/lock'
import ScanEye from 'lucide-react-native/icons/scan-eye'
import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'

const GPS_TEXTS: Record<GpsQuality, { title: string; message: string }> = {
  searching: { title: 'Looking for GPS', message: 'Distance counts once it’s found.' },
  good: { title: 'Good GPS signal', message: 'Ready when you are.' },
  fair: { title: 'Fair GPS signal', message: 'Distances will be a little rough.' },
  poor: { title: 'Weak GPS signal', message: 'Distance won’t count yet. Try open sky.' },
}

const FIXED_NOTES = [
  {
    icon: ScanEye,
    title: 'Hints are approximate',
    message:
      'Pearl mentions people, large objects and darkness, but not how far off. Walls, poles, kerbs and steps aren’t recognised.',
  },
  { icon: Lock, title: 'Images stay on this phone', message: 'Nothing is uploaded or backed up.' },
]

interface StartNotesProps {
  accuracyM: number | null
  showsGps: boolean
}

export function StartNotes({ accuracyM, showsGps }: StartNotesProps): ReactElement {
  const gpsNote = { icon: LocateFixed, ...GPS_TEXTS[getGpsQuality(accuracyM)] }
  const notes = showsGps ? [gpsNote, ...FIXED_NOTES] : FIXED_NOTES
  return (
    <Card className="gap-2.5">
      {notes.map(({ icon, title, message }, index) => (
        <Fragment key={title}>
          {index > 0 ? <Separator /> : null}
          <View accessible className="flex-row items-start gap-2.5">
            <IconTile as={icon} />
            <View className="flex-1">
              <Text className="font-sans-medium">{title}</Text>
              <Text variant="secondary">{message}</Text>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  )
}
