import type { PostCorrection, PostDetails } from '@iaa/contracts'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { correctPostMutation, getPostChoicesOptions, getPostOptions } from '@/api/@tanstack/react-query.gen'
import { FullScreenModal, Page, QueryPlaceholder, showToast } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { openOutside } from '@/lib/links'
import { refreshTopics } from '@/lib/query-client'

import { LabelContent } from './LabelContent'
import { PostContent } from './PostContent'
import type { LabelKind } from './presentation'
import { LABEL_NAMES } from './presentation'

/** A switch moves at once, and back again if the server refuses. */
function withPending(post: PostDetails, correction: PostCorrection = {}): PostDetails {
  const { isTrial = post.tile.isTrial, isSponsored = post.labels.isSponsored } = correction
  return { ...post, tile: { ...post.tile, isTrial }, labels: { ...post.labels, isSponsored } }
}

export function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const isOnline = useIsOnline()
  const queryClient = useQueryClient()
  const [editing, setEditing] = useState<LabelKind>()
  const options = getPostOptions({ path: { id } })
  const query = useQuery(options)
  const choices = useQuery(getPostChoicesOptions()).data
  const correction = useMutation({
    ...correctPostMutation(),
    scope: { id },
    onSuccess: post => {
      queryClient.setQueryData(options.queryKey, post)
      setEditing(undefined)
      void refreshTopics('instagram')
    },
    onError: ({ message }) => editing ?? showToast(message),
  })
  const correct = (body: PostCorrection): void => correction.mutate({ path: { id }, body })
  const post = query.data
  if (!post)
    return (
      <Page kind="detail" backTo="/posts">
        <QueryPlaceholder query={query} />
      </Page>
    )

  return (
    <>
      <PostContent
        post={withPending(post, correction.isPending ? correction.variables.body : undefined)}
        isOnline={isOnline}
        onCorrect={correct}
        onEditLabel={kind => {
          correction.reset()
          setEditing(kind)
        }}
        onAnalyze={() => router.push({ pathname: '/tools/post-performance', params: { post: id } })}
        onAsk={() => router.push({ pathname: '/chat/new', params: { about: 'post', id } })}
        onOpenOutside={() => openOutside(post.permalink)}
      />
      {editing && (
        <FullScreenModal label={LABEL_NAMES[editing]} onClose={() => setEditing(undefined)}>
          <LabelContent
            kind={editing}
            names={choices?.[`${editing}s`] ?? []}
            value={post.labels[editing]}
            isSaving={correction.isPending}
            problem={correction.error?.message}
            onChoose={name => correct({ [editing]: name })}
            onClose={() => setEditing(undefined)}
          />
        </FullScreenModal>
      )}
    </>
  )
}
