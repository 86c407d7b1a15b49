import type { MediaType } from '@iaa/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Photo from 'lucide-react-native/icons/image'
import Images from 'lucide-react-native/icons/images'
import Video from 'lucide-react-native/icons/video'

export const FORMAT_ICONS: Record<MediaType, LucideIcon> = {
  image: Photo,
  video: Video,
  carousel: Images,
  reel: Clapperboard,
}
