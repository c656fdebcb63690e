import Award from 'lucide-react-native/icons/award'

import {Thumbnail} from '../Avatar'

export function BadgeImage({url, size}: {url?: string; size: number}) {
  return <Thumbnail url={url} size={size} radius={size / 4} fallback={Award} />
}
