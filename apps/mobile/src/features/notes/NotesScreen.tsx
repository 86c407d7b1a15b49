import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { listNotesOptions } from '@/api/@tanstack/react-query.gen'

import { NotesContent } from './NotesContent'

export function NotesScreen(): ReactNode {
  return (
    <NotesContent
      notes={useQuery(listNotesOptions())}
      onAdd={() => router.push('/about-me/new')}
      onOpen={id => router.push(`/about-me/${id}`)}
    />
  )
}
