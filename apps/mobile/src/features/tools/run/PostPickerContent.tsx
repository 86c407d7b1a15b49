import type { PostCard as Post } from '@iaa/contracts'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton, Page, PagedList, PostCard, TextField } from '@/components'
import type { PagedQuery } from '@/lib/use-paged-query'
import { SPACE } from '@/theme'

const NO_MATCH = { icon: SearchX, title: 'No caption has those words', detail: 'Try one word, or a hashtag.' }
const NO_POSTS = {
  icon: SearchX,
  title: 'No posts yet',
  detail: 'Posts appear here a few hours after you publish them.',
}

interface Props {
  posts: PagedQuery<Post>
  typed: string
  /** Whether `posts` are a search's, which lags behind the typing. */
  isFiltered: boolean
  onType: (text: string) => void
  onPick: (post: Post) => void
  onClose: () => void
}

export function PostPickerContent({ posts, typed, isFiltered, onType, onPick, onClose }: Props): ReactNode {
  return (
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
          onChangeText={onType}
        />
      </View>
      <PagedList
        query={posts}
        renderItem={post => (
          <View style={{ paddingBottom: SPACE.sm }}>
            <PostCard post={post} onPress={() => onPick(post)} />
          </View>
        )}
        empty={isFiltered ? NO_MATCH : NO_POSTS}
      />
    </Page>
  )
}
