import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { getPostChoicesOptions, listPostTilesInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import { Page, QueryPlaceholder } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { usePagedQuery } from '@/lib/use-paged-query'

import { PostsContent } from './PostsContent'
import { EVERY_POST } from './presentation'

const TILES_PER_PAGE = 90

export function PostsScreen(): ReactNode {
  const [selection, setSelection] = useState(EVERY_POST)
  const choices = useQuery(getPostChoicesOptions())
  const tiles = usePagedQuery(listPostTilesInfiniteOptions({ query: { ...selection, limit: TILES_PER_PAGE } }))
  if (!choices.data)
    return (
      <Page kind="root" title="Posts">
        <ReconnectBanner />
        <QueryPlaceholder query={choices} />
      </Page>
    )

  return (
    <PostsContent
      query={tiles}
      choices={choices.data}
      selection={selection}
      onSelect={setSelection}
      onOpen={id => router.push(`/posts/${id}`)}
    />
  )
}
