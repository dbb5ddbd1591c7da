import type { RemarkKind } from '@/db/remarks'
import type { LucideIcon } from 'lucide-react-native'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Magnet from 'lucide-react-native/icons/magnet'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Vibrate from 'lucide-react-native/icons/vibrate'

export const REMARK_KIND_DISPLAY: Record<RemarkKind, { label: string; icon: LucideIcon }> = {
  floor: { label: 'Floor', icon: ArrowUpDown },
  shake: { label: 'Shake', icon: Vibrate },
  magnet: { label: 'Magnet', icon: Magnet },
  placeExit: { label: 'Place', icon: DoorOpen },
  status: { label: 'Status', icon: CloudSun },
  answer: { label: 'Answer', icon: MessageCircle },
  hazard: { label: 'Hazard', icon: TriangleAlert },
}
