import Award from 'lucide-react-native/icons/award'

import {Emblem} from '../Emblem'

export function BadgeImage({url, size}: {url?: string; size: number}) {
  return <Emblem url={url} size={size} fallback={Award} />
}
