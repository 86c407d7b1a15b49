import type { PostCard as Post } from '@iaa/contracts'
import { FORMAT_NAMES, postFiguresLine } from '@iaa/contracts'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { openOutside } from '@/lib/links'
import { CORNER, themedStyles } from '@/theme'

import { Icon } from '../../ui/icon'
import { Tappable } from '../../ui/tappable'
import { Text } from '../../ui/text'
import { PostPicture } from '../pictures'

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
  thumbnail: { width: 60, borderRadius: CORNER.sm },
  words: { flex: 1, gap: 2 },
}))

const keepWithUnits = (line: string): string => line.replace(/(\d) \b/g, '$1\u00A0')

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
      <PostPicture post={post} style={styles.thumbnail} />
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
