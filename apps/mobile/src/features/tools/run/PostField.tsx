import type { PostCard as Post } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useDebounce } from 'use-debounce'

import { getPostOptions, listPostsInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import { FullScreenModal } from '@/components'
import { onSessionEnd } from '@/lib/session'
import { usePagedQuery } from '@/lib/use-paged-query'

import type { PostFieldProps } from './PostFieldContent'
import { PostFieldContent } from './PostFieldContent'
import { PostPickerContent } from './PostPickerContent'

const TYPING_PAUSE_MS = 250

function PostPicker({ onPick, onClose }: { onPick: (post: Post) => void; onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState('')
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS)
  const posts = usePagedQuery(listPostsInfiniteOptions({ query: { search } }))
  return (
    <FullScreenModal label="Choose a post" onClose={onClose}>
      <PostPickerContent
        posts={posts}
        typed={typed}
        isFiltered={search !== ''}
        onType={setTyped}
        onPick={onPick}
        onClose={onClose}
      />
    </FullScreenModal>
  )
}

// By id, so that a choice is still drawn as a card when its form is shown again.
const pickedPosts = new Map<string, Post>()
onSessionEnd(() => pickedPosts.clear())

export function PostField(props: PostFieldProps): ReactNode {
  const { value, onChange } = props
  const [isPicking, setIsPicking] = useState(false)
  // A link from a post's page brings only its id.
  const { data: linked } = useQuery({
    ...getPostOptions({ path: { id: value } }),
    enabled: value !== '' && !pickedPosts.has(value),
  })
  const post = pickedPosts.get(value) ?? (linked && { ...linked.tile, permalink: linked.permalink, figures: [] })

  function pick(picked: Post): void {
    pickedPosts.set(picked.id, picked)
    onChange(picked.id)
    setIsPicking(false)
  }

  return (
    <>
      <PostFieldContent {...props} post={post} onOpen={() => setIsPicking(true)} />
      {isPicking && <PostPicker onPick={pick} onClose={() => setIsPicking(false)} />}
    </>
  )
}
