import type { PostCard as Post } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { View } from 'react-native'
import { useDebounce } from 'use-debounce'

import { getPostOptions, listPostsInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import {
  Button,
  Field,
  FullScreenModal,
  Icon,
  IconButton,
  Page,
  PagedList,
  PostCard,
  Tappable,
  Text,
  TextField,
  useInputStyles,
} from '@/components'
import { onSessionEnd } from '@/lib/session'
import { usePagedQuery } from '@/lib/use-paged-query'
import { SPACE } from '@/theme'

const TYPING_PAUSE_MS = 250

function PostPicker({ onPick, onClose }: { onPick: (post: Post) => void; onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState('')
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS)
  const posts = usePagedQuery(listPostsInfiniteOptions({ query: { search } }))
  return (
    <FullScreenModal label="Choose a post" onClose={onClose}>
      <Page
        kind="bare"
        title="Choose a post"
        scrolls={false}
        actions={<IconButton icon={X} label="Close" onPress={onClose} />}
      >
        <View style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md }}>
          <TextField
            label="Search captions"
            inputMode="search"
            autoCorrect={false}
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        <PagedList
          query={posts}
          renderItem={post => (
            <View style={{ paddingBottom: SPACE.sm }}>
              <PostCard post={post} onPress={() => onPick(post)} />
            </View>
          )}
          empty={
            search
              ? { icon: SearchX, title: 'No caption has those words', detail: 'Try one word, or a hashtag.' }
              : {
                  icon: SearchX,
                  title: 'No posts yet',
                  detail: 'Posts appear here a few hours after you publish them.',
                }
          }
        />
      </Page>
    </FullScreenModal>
  )
}

interface Props {
  label: string
  /** A post's id, or empty. */
  value: string
  onChange: (postId: string) => void
  error?: string
  /** What leaving it empty means. */
  placeholder?: string
  isOptional?: boolean
}

// By id, so that a choice is still drawn as a card when its form is shown again.
const pickedPosts = new Map<string, Post>()
onSessionEnd(() => pickedPosts.clear())

export function PostField({
  label,
  value,
  onChange,
  error,
  placeholder = 'Choose a post',
  isOptional,
}: Props): ReactNode {
  const styles = useInputStyles()
  const [isPicking, setIsPicking] = useState(false)
  // A link from a post's page brings only its id.
  const { data: linked } = useQuery({
    ...getPostOptions({ path: { id: value } }),
    enabled: value !== '' && !pickedPosts.has(value),
  })
  const post = pickedPosts.get(value) ?? (linked && { ...linked.tile, permalink: linked.permalink, figures: [] })
  const words = value ? 'The post that you chose earlier' : placeholder

  function pick(picked: Post): void {
    pickedPosts.set(picked.id, picked)
    onChange(picked.id)
    setIsPicking(false)
  }

  return (
    <Field
      label={label}
      error={error}
      aside={
        isOptional && value ? (
          <Button
            kind="quiet"
            label="Clear"
            aria-label={`Clear ${label}`}
            onPress={() => onChange('')}
            style={{ marginVertical: -12 }}
          />
        ) : null
      }
    >
      {post ? (
        <PostCard post={post} onPress={() => setIsPicking(true)} />
      ) : (
        <Tappable
          aria-label={`${label}: ${words}`}
          onPress={() => setIsPicking(true)}
          style={[styles.box, Boolean(error) && styles.invalid, { flexDirection: 'row', alignItems: 'center' }]}
        >
          <Text kind="input" style={{ flex: 1 }}>
            {words}
          </Text>
          <Icon icon={ChevronsUpDown} size={16} tone="secondary" />
        </Tappable>
      )}
      {isPicking && <PostPicker onPick={pick} onClose={() => setIsPicking(false)} />}
    </Field>
  )
}
