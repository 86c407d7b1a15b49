import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { listNotesOptions } from '@/api/@tanstack/react-query.gen'
import { IconButton, Page, QueryState } from '@/components'

import { NotesContent } from './NotesContent'

const addNote = (): void => router.push('/about-me/new')

export function NotesScreen(): ReactNode {
  const query = useQuery(listNotesOptions())
  return (
    <Page
      kind="root"
      title="About me"
      actions={<IconButton icon={Plus} label="New note" onPress={addNote} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ items }) => <NotesContent notes={items} onAdd={addNote} onOpen={id => router.push(`/about-me/${id}`)} />}
      </QueryState>
    </Page>
  )
}
