import type { MediaType, PostCard as Post } from '@iaa/contracts'
import { FORMAT_NAMES, postFiguresLine } from '@iaa/contracts'
import { Image } from 'expo-image'
import type { LucideIcon } from 'lucide-react-native'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Photo from 'lucide-react-native/icons/image'
import Images from 'lucide-react-native/icons/images'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { openOutside } from '@/lib/links'
import { SERVER_URL } from '@/lib/server-url'
import { useSession } from '@/lib/session'
import { CORNER, themedStyles } from '@/theme'

import { Icon } from '../../ui/icon'
import { Tappable } from '../../ui/tappable'
import { Text } from '../../ui/text'

const FORMAT_ICONS: Record<MediaType, LucideIcon> = { image: Photo, video: Video, carousel: Images, reel: Clapperboard }

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  thumbnail: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.sm,
    backgroundColor: palette.fill,
  },
  words: { flex: 1, gap: 2 },
}))

const keepWithUnits = (line: string): string => line.replace(/(\d) \b/g, '$1\u00A0')

/** The format's icon lies under the picture, and is what shows if the picture never comes. */
function Thumbnail({ post }: { post: Post }): ReactNode {
  const token = useSession(state => state.session?.token)
  const source = useMemo(
    () => ({
      uri: `${SERVER_URL}/ig/posts/${encodeURIComponent(post.id)}/thumbnail`,
      headers: { authorization: `Bearer ${token}` },
    }),
    [post.id, token],
  )
  return (
    <View aria-hidden style={useStyles().thumbnail}>
      <Icon icon={FORMAT_ICONS[post.mediaType]} tone="secondary" />
      <Image
        source={source}
        recyclingKey={post.id}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

/** Opens the post on Instagram, unless it is given something else to do. */
export function PostCard({ post, onPress }: { post: Post; onPress?: () => void }): ReactNode {
  const styles = useStyles()
  return (
    <Tappable
      {...(onPress
        ? { onPress }
        : {
            role: 'link',
            accessibilityHint: 'Opens the post on Instagram',
            onPress: () => openOutside(post.permalink),
          })}
      style={styles.card}
    >
      <Thumbnail post={post} />
      <View style={styles.words}>
        <Text kind="label" numberOfLines={2}>
          {post.excerpt || 'No caption'}
        </Text>
        <Text kind="detail" tone="secondary">{`${FORMAT_NAMES[post.mediaType]} · ${post.postedOn}`}</Text>
        {post.figures.length > 0 && <Text kind="detail">{keepWithUnits(postFiguresLine(post))}</Text>}
      </View>
      {!onPress && <Icon icon={ArrowUpRight} size={16} tone="secondary" />}
    </Tappable>
  )
}
