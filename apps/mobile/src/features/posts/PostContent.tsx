import type { PostCorrection, PostDetails } from '@iaa/contracts'
import { FORMAT_NAMES } from '@iaa/contracts'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, IconButton, Inline, Page, PostPicture, Row, Section, Tappable, Text, Toggle } from '@/components'
import { CORNER, SPACE } from '@/theme'

import { PostComments } from './PostComments'
import { PostFigures } from './PostFigures'
import type { LabelKind } from './presentation'
import { LABEL_NAMES, standingOf, toneOf } from './presentation'

const LABEL_SOURCES = {
  model: 'The AI model chose these from the caption.',
  caption: "These come from the caption's opening and hashtags.",
}

const styles = StyleSheet.create({
  picture: { flex: 1, maxWidth: 220, borderRadius: CORNER.lg },
  headline: { flex: 1, gap: 2 },
  source: { marginTop: SPACE.sm },
})

function Headline({ tile }: Pick<PostDetails, 'tile'>): ReactNode {
  const standing = standingOf(tile)
  return (
    <Inline gap="md">
      <PostPicture post={tile} style={styles.picture} />
      <View style={styles.headline}>
        {standing ? (
          <Text kind="figure" tone={toneOf(tile)}>
            {standing}
          </Text>
        ) : null}
        {tile.times ? <Text kind="row">{`a typical ${FORMAT_NAMES[tile.mediaType].toLowerCase()}`}</Text> : null}
        <Text kind="detail" tone="secondary">
          {tile.display ? `${tile.display} likes + comments` : 'Instagram hides its likes or comments'}
        </Text>
      </View>
    </Inline>
  )
}

function Caption({ text }: { text: string }): ReactNode {
  const [isWhole, setIsWhole] = useState(false)
  return (
    <Tappable aria-expanded={isWhole} onPress={() => setIsWhole(!isWhole)}>
      <Text numberOfLines={isWhole ? undefined : 2}>{isWhole ? text : text.replace(/\n\s*/g, '\n')}</Text>
    </Tappable>
  )
}

interface Props {
  post: PostDetails
  isOnline: boolean
  onCorrect: (correction: PostCorrection) => void
  onEditLabel: (kind: LabelKind) => void
  onAnalyze: () => void
  onAsk: () => void
  onOpenOutside: () => void
}

export function PostContent({ post, isOnline, onCorrect, onEditLabel, ...actions }: Props): ReactNode {
  const { tile, labels } = post
  return (
    <Page
      kind="detail"
      backTo="/posts"
      title={FORMAT_NAMES[tile.mediaType]}
      subtitle={tile.postedOn}
      actions={<IconButton icon={ArrowUpRight} label="Open on Instagram" onPress={actions.onOpenOutside} />}
      footer={
        <Inline wraps>
          <Button
            sharesRow
            kind="secondary"
            icon={ChartNoAxesColumn}
            label="Analyze"
            disabled={!isOnline}
            onPress={actions.onAnalyze}
          />
          <Button sharesRow icon={MessageCircle} label="Ask about this" disabled={!isOnline} onPress={actions.onAsk} />
        </Inline>
      }
    >
      <View style={{ gap: SPACE.md }}>
        <Headline tile={tile} />
        {post.caption ? <Caption text={post.caption} /> : null}
        <PostFigures {...post} />
      </View>
      <Section title="Labels">
        {(['subject', 'hook'] as const).map(kind => (
          <Row
            key={kind}
            title={LABEL_NAMES[kind]}
            detail={labels[kind] ?? 'None'}
            disabled={!isOnline}
            onPress={() => onEditLabel(kind)}
          />
        ))}
        <Row
          title="Sponsored"
          control={
            <Toggle
              label="Sponsored"
              isOn={labels.isSponsored}
              disabled={!isOnline}
              onChange={isSponsored => onCorrect({ isSponsored })}
            />
          }
        />
        {tile.mediaType === 'reel' && (
          <Row
            title="Trial reel"
            detail="Trials set no baseline and fire no alert"
            control={
              <Toggle
                label="Trial reel"
                isOn={tile.isTrial}
                disabled={!isOnline}
                onChange={isTrial => onCorrect({ isTrial })}
              />
            }
          />
        )}
        <Text kind="detail" tone="secondary" style={styles.source}>
          {`${LABEL_SOURCES[post.labelledBy]} Whatever you change stays as you set it.`}
        </Text>
      </Section>
      <PostComments {...post} />
    </Page>
  )
}
