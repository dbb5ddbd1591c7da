import { ListCard, ListRow, type ListRowProps } from '@/components/ui/list-row'
import { getGpsQuality, type GpsQuality } from '@/lib/walk-display/gps-quality'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Lock from 'lucide-react-native/icons/lock'
import ScanEye from 'lucide-react-native/icons/scan-eye'
import type { ReactElement } from 'react'

const GPS_TEXTS: Record<GpsQuality, ListRowProps> = {
  searching: { title: 'Looking for GPS', description: 'Distance counts once it’s found.' },
  good: { title: 'Good GPS signal', description: 'Ready when you are.' },
  fair: { title: 'Fair GPS signal', description: 'Distances will be a little rough.' },
  poor: { title: 'Weak GPS signal', description: 'Distance won’t count yet. Try going outside.' },
}

interface StartNotesProps {
  accuracyM: number | null
  showsGps: boolean
}

export function StartNotes({ accuracyM, showsGps }: StartNotesProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon={ScanEye}
        title="Hints are approximate"
        description="Pearl mentions people, large objects and darkness, but not how far off they are. Walls, poles, kerbs and steps aren’t recognised."
      />
      {showsGps ? <ListRow icon={LocateFixed} {...GPS_TEXTS[getGpsQuality(accuracyM)]} /> : null}
      <ListRow
        icon={Lock}
        title="Images stay on this phone"
        description="Nothing is uploaded or backed up."
      />
    </ListCard>
  )
}
