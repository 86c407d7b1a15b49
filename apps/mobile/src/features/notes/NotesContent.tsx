import type { Note, NoteDetail } from '@iaa/contracts'
import { describeNoteDetail } from '@iaa/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Banknote from 'lucide-react-native/icons/banknote'
import Calendar from 'lucide-react-native/icons/calendar'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Plus from 'lucide-react-native/icons/plus'
import Target from 'lucide-react-native/icons/target'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Loadable } from '@/components'
import { IconButton, Notice, Page, QueryState, Row, Text } from '@/components'
import { SPACE } from '@/theme'

const ICONS: Record<NoteDetail['kind'], LucideIcon> = {
  followerGoal: Target,
  rate: Banknote,
  dollarValue: Banknote,
  commitment: Calendar,
}

interface Props {
  notes: Loadable<{ items: Note[] }>
  onOpen: (id: string) => void
  onAdd: () => void
}

function NoteList({ notes, onOpen, onAdd }: Omit<Props, 'notes'> & { notes: Note[] }): ReactNode {
  if (notes.length === 0)
    return (
      <Notice
        icon={NotebookPen}
        title="Tell the assistant about you"
        detail="Add your goals, limits, real rates and dates, or mention them in chat. The assistant, your tools and your automations all use them."
        action={{ label: 'Add a note', onPress: onAdd }}
      />
    )
  return (
    <View>
      <Text kind="detail" tone="secondary" style={{ marginBottom: SPACE.sm }}>
        What the assistant, your tools and your automations know about you, for this Instagram account.
      </Text>
      {notes.map(({ id, text, detail }) => (
        <Row
          key={id}
          icon={detail ? ICONS[detail.kind] : NotebookPen}
          title={text}
          detail={detail ? describeNoteDetail(detail) : undefined}
          onPress={() => onOpen(id)}
        />
      ))}
    </View>
  )
}

export function NotesContent({ notes, ...actions }: Props): ReactNode {
  return (
    <Page
      kind="root"
      title="About me"
      actions={<IconButton icon={Plus} label="New note" onPress={actions.onAdd} />}
      onRefresh={notes.refetch}
    >
      <QueryState query={notes}>{({ items }) => <NoteList notes={items} {...actions} />}</QueryState>
    </Page>
  )
}
