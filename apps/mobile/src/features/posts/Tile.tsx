import type { PostReading, PostTile } from '@iaa/contracts'
import { FORMAT_NAMES } from '@iaa/contracts'
import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { FORMAT_ICONS, Icon, Inline, PostPicture, Tappable, Text } from '@/components'
import type { Tone } from '@/theme'
import { CORNER, SPACE, themedStyles } from '@/theme'

export const GRID = { columns: 3, gap: SPACE.sm }

const useStyles = themedStyles(palette => ({
  tile: { gap: 6, marginHorizontal: GRID.gap / 2 },
  picture: { borderRadius: CORNER.md },
  format: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 4,
    borderRadius: CORNER.sm,
    backgroundColor: palette.content,
  },
  numbers: { alignItems: 'baseline', rowGap: 0, columnGap: SPACE.xs, paddingHorizontal: 2 },
  row: { flexDirection: 'row', marginHorizontal: -GRID.gap / 2 },
  cell: { width: `${100 / GRID.columns}%` },
}))

export function toneOf({ verdict, times }: PostReading): Tone {
  if (times === null) return 'secondary'
  return verdict === null ? 'text' : verdict === 'better' ? 'good' : 'bad'
}

/** The multiple, or why there is none. */
export function standingOf({ times, isTrial, isCollecting }: PostTile): string | null {
  return times ?? (isTrial ? 'Trial' : isCollecting ? 'New' : null)
}

interface Props {
  tile: PostTile
  /** What its number counts, for a screen reader. */
  measureName?: string
  onOpen: (id: string) => void
}

export function Tile({ tile, measureName = 'Likes + comments', onOpen }: Props): ReactNode {
  const styles = useStyles()
  const { id, excerpt, mediaType, postedOn, display, times } = tile
  const spoken = [
    excerpt,
    FORMAT_NAMES[mediaType],
    postedOn,
    `${measureName}: ${display ?? 'unknown'}`,
    times ? `${times} typical` : standingOf(tile),
  ]
  return (
    <Tappable aria-label={compact(spoken).join(', ')} onPress={() => onOpen(id)} style={styles.tile}>
      <PostPicture post={tile} style={styles.picture} />
      {mediaType !== 'image' && (
        <View style={styles.format}>
          <Icon icon={FORMAT_ICONS[mediaType]} size={12} />
        </View>
      )}
      <Inline isSpread wraps style={styles.numbers}>
        <Text kind="label" tone={toneOf(tile)}>
          {standingOf(tile) ?? '–'}
        </Text>
        <Text kind="meta" tone="secondary">
          {display}
        </Text>
      </Inline>
    </Tappable>
  )
}

/** One row of the grid, outside a list. */
export function TileRow({ tiles, onOpen }: Pick<Props, 'onOpen'> & { tiles: PostTile[] }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      {tiles.map(tile => (
        <View key={tile.id} style={styles.cell}>
          <Tile tile={tile} onOpen={onOpen} />
        </View>
      ))}
    </View>
  )
}
