import type { Block, ToolRun } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'
import { resultOf } from '@/gallery/sample-results'

import { RunResultContent } from './RunResultContent'

function runOf(...blocks: Block[]): ToolRun {
  return {
    id: 'run',
    requestId: 'request',
    toolId: 'brand-outreach',
    toolName: 'Brand outreach',
    inputs: {},
    summary: '',
    status: 'done',
    result: resultOf(...blocks),
    failure: null,
    isSaved: false,
    createdAt: '2027-01-20T09:00:00Z',
    createdOn: 'Jan 20, 2027 at 9 am',
  }
}

const PITCH: Block = {
  type: 'prose',
  markdown: `**Email**

> Subject: Will your glaze survive my kiln?
>
> Hi {name},
>
> I'd like to put three of your glazes through my kiln series, in one reel. A typical reel of mine reaches [13,641](figure:0) people.
>
> Shall I send an outline?

**DM**

> Hi! I have a reel idea for your new glazes. Who is the best person to email?`,
  figures: [{ label: 'Median reach of your latest reels', measure: 'reach', value: 13_641, display: '13,641' }],
}

const idle = { isOnline: true, isSaving: false, onToggleSaved: noop, onAsk: noop, onReport: noop }
const afterForm = { ...idle, page: { title: 'Brand outreach' }, onChangeInputs: noop, onRepeat: noop }
const summary = 'Mayco · One reel that tests three of their glazes'

export default defineFixtures(RunResultContent, {
  'writing': { ...afterForm, state: { phase: 'running', run: runOf() } },
  'failed': { ...afterForm, state: { phase: 'failed', message: 'The AI model took too long.', mayHaveRun: false } },
  'pitch': { ...afterForm, summary, state: { phase: 'done', run: runOf(PITCH) } },
  'saved, and its tool deleted': {
    ...idle,
    page: { title: 'Pitch a glaze maker', subtitle: 'Jan 20, 9:00 AM' },
    summary,
    state: { phase: 'done', run: { ...runOf(PITCH), isSaved: true } },
  },
})
