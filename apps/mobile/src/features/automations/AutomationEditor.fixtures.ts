import type { Automation, AutomationPreview } from '@iaa/contracts'
import { noop } from 'es-toolkit'
import type { ComponentProps, ReactNode } from 'react'
import { createElement } from 'react'

import { defineFixtures } from '@/gallery/fixtures'
import { sampleAutomation, TAKING_OFF } from '@/gallery/sample-automations'
import { useSampleForm } from '@/gallery/use-sample-form'

import { AutomationEditorContent } from './AutomationEditorContent'
import type { AutomationDraft } from './draft'
import { draftFromLink, draftOf, draftSchema } from './draft'

interface State extends Omit<ComponentProps<typeof AutomationEditorContent>, 'control'> {
  draft: AutomationDraft
  isSubmitted?: boolean
}

function stateOf(draft: AutomationDraft, preview: Partial<AutomationPreview>, saved?: Automation): State {
  const forecast = {
    runsOut: false,
    summary: 'With your other automations, a full month takes about 34 of your 100 runs, plus any alerts.',
  }
  return {
    draft,
    saved,
    preview: {
      data: { sentence: '', nextRuns: [], hindrance: null, replay: null, forecast, ...preview },
      isError: false,
      onRetry: noop,
    },
    isOnline: true,
    onSave: noop,
    onDiscard: noop,
    onTemplate: noop,
    onAllowNotifications: noop,
    onUpgrade: noop,
    onRun: noop,
    onFlip: noop,
    onDelete: noop,
  }
}

const paused = sampleAutomation({
  name: 'Daily briefing',
  kind: 'briefing',
  instructions: 'One piece of news and one thing to do.',
  isEnabled: false,
  state: 'off',
})
const reachDrop = draftFromLink({
  name: 'Reach drop',
  type: 'threshold',
  metric: 'reachChange',
  op: 'below',
  value: '25',
  instructions: 'Say what changed.',
})

function Editor({ draft, isSubmitted, ...props }: State): ReactNode {
  const { control } = useSampleForm(draftSchema, draft, isSubmitted)
  return createElement(AutomationEditorContent, { ...props, control })
}

export default defineFixtures(Editor, {
  refused: { ...stateOf(draftFromLink({}), {}), isSubmitted: true },
  blank: stateOf(draftFromLink({}), { nextRuns: ['Tomorrow, 9:00 AM', 'Fri, Jan 8, 9:00 AM', 'Sat, Jan 9, 9:00 AM'] }),
  takingOff: stateOf(
    draftOf(TAKING_OFF),
    {
      replay: {
        summary: 'It would have fired once in the last 30 days: Jan 3.',
        notes: ['It starts with your next post.'],
      },
    },
    TAKING_OFF,
  ),
  reachDrop: stateOf(reachDrop, { replay: { summary: 'It would not have fired in the last 30 days.', notes: [] } }),
  pausedWithoutNotifications: {
    ...stateOf(draftOf(paused), { hindrance: "It is paused, so it won't run until you resume it." }, paused),
    areNotificationsOff: true,
  },
})
