import type { PostDetails } from '@iaa/contracts'
import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { Button, Column, Section, Text } from '@/components'
import { sayCount } from '@/lib/say-count'
import { themedStyles } from '@/theme'

const SHOWN_AT_FIRST = 5

const useStyles = themedStyles(palette => ({
  comment: { gap: 2, paddingVertical: 12, borderBottomWidth: 1, borderColor: palette.hairline },
}))

export function PostComments({ comments, whyNoComments }: Pick<PostDetails, 'comments' | 'whyNoComments'>): ReactNode {
  const styles = useStyles()
  const [isWhole, setIsWhole] = useState(false)
  const shown = isWhole ? comments : comments.slice(0, SHOWN_AT_FIRST)
  return (
    <Section title="Latest comments">
      {comments.length === 0 && <Text tone="secondary">{whyNoComments}</Text>}
      {shown.map(({ id, text, postedOn, likes, isAnswered }) => (
        <Column key={id} accessible style={styles.comment}>
          <Text>{text}</Text>
          <Text kind="detail" tone="secondary">
            {compact([postedOn, likes && sayCount(likes, 'like'), isAnswered && 'You replied']).join(' · ')}
          </Text>
        </Column>
      ))}
      {shown.length < comments.length && (
        <Button kind="quiet" label={`Show ${comments.length - shown.length} more`} onPress={() => setIsWhole(true)} />
      )}
    </Section>
  )
}
