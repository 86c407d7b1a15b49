import type { PostTile } from '@iaa/contracts'
import { FORMAT_NAMES } from '@iaa/contracts'
import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { FORMAT_ICONS, Icon, Inline, PostPicture, Tappable, Text } from '@/components'
import { CORNER, themedStyles } from '@/theme'

import { GRID, standingOf, toneOf } from './presentation'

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
  numbers: { minHeight: 18, alignItems: 'baseline', rowGap: 0, columnGap: 6, paddingHorizontal: 2 },
  row: { flexDirection: 'row', marginHorizontal: -GRID.gap / 2 },
  cell: { width: `${100 / GRID.columns}%` },
}))

interface Props {
  tile: PostTile
  /** What its number counts, for a screen reader. */
  measureName?: string
  onOpen: (id: string) => void
}

export function Tile({ tile, measureName = 'Likes + comments', onOpen }: Props): ReactNode {
  const styles = useStyles()
  const { id, excerpt, mediaType, postedOn, display, times } = tile
  const standing = standingOf(tile)
  // The two numbers stay together and in the order shown, so that voice control can name the tile by them.
  const spoken = [
    excerpt,
    FORMAT_NAMES[mediaType],
    postedOn,
    times ? `against typical: ${times}` : standing,
    `${display ?? 'unknown'} ${measureName.toLowerCase()}`,
  ]
  return (
    <Tappable aria-label={compact(spoken).join(', ')} onPress={() => onOpen(id)} style={styles.tile}>
      <PostPicture post={tile} style={styles.picture} />
      {mediaType !== 'image' && (
        <View style={styles.format}>
          <Icon icon={FORMAT_ICONS[mediaType]} size={12} />
        </View>
      )}
      <Inline wraps style={styles.numbers}>
        {standing ? (
          <Text kind="label" tone={toneOf(tile)}>
            {standing}
          </Text>
        ) : null}
        <Text kind="meta" tone="secondary">
          {display ?? '–'}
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
