import { router, useLocalSearchParams } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'

import { Notice, Page, QueryState } from '@/components'

import { AutomationEditorScreen } from './AutomationEditorScreen'
import { draftOf } from './draft'
import { useAutomations } from './mutations'

export function AutomationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const list = useAutomations()
  const saved = list.data && [...list.data.builtIn, ...list.data.custom].find(automation => automation.id === id)
  if (saved)
    return <AutomationEditorScreen key={id} draftKey={`automation:${id}`} initial={draftOf(saved)} saved={saved} />
  return (
    <Page kind="detail" title="Automation" backTo="/automations">
      <QueryState query={list}>
        {() => (
          <Notice
            icon={SearchX}
            title="This automation was deleted"
            action={{ label: 'See your automations', onPress: () => router.dismissTo('/automations') }}
          />
        )}
      </QueryState>
    </Page>
  )
}
