import type { PostCard } from '@iaa/contracts'
import { Image } from 'expo-image'
import type { LucideIcon } from 'lucide-react-native'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { StyleSheet, View } from 'react-native'

import { SERVER_URL } from '@/lib/server-url'
import { useSession } from '@/lib/session'
import { CORNER, themedStyles, TOUCH_TARGET } from '@/theme'

import { Icon } from '../ui/icon'
import { FORMAT_ICONS } from './format-icons'
import { usePictureSource } from './use-picture-source'

const useStyles = themedStyles(palette => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.fill,
  },
  avatar: { width: TOUCH_TARGET, borderRadius: CORNER.round },
}))

interface Props {
  path: string
  /** Lies under the picture, and is what shows if the picture never comes. */
  icon: LucideIcon
  style: StyleProp<ViewStyle>
}

function ServerPicture({ path, icon, style }: Props): ReactNode {
  const token = useSession(state => state.session?.token)
  const source = usePictureSource(`${SERVER_URL}${path}`, `Bearer ${token}`)
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      <Icon icon={icon} tone="secondary" />
      <Image
        source={source}
        recyclingKey={path}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

export function PostPicture({
  post: { id, mediaType },
  style,
}: Pick<Props, 'style'> & { post: Pick<PostCard, 'id' | 'mediaType'> }): ReactNode {
  return (
    <ServerPicture
      path={`/ig/posts/${encodeURIComponent(id)}/thumbnail`}
      icon={FORMAT_ICONS[mediaType]}
      style={style}
    />
  )
}

export function Avatar({ username }: { username: string }): ReactNode {
  // The name keeps one account's cached picture from showing for the next.
  return (
    <ServerPicture path={`/ig/avatar?of=${encodeURIComponent(username)}`} icon={UserRound} style={useStyles().avatar} />
  )
}
