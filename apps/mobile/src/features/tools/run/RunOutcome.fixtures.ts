import type { Block, ToolRun } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'
import { resultOf } from '@/gallery/sample-results'

import { RunOutcome } from './RunOutcome'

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

export default defineFixtures(
  RunOutcome,
  {
    writing: { state: { phase: 'running', run: runOf() } },
    failed: { state: { phase: 'failed', message: 'The AI model took too long.', mayHaveRun: false }, onRetry: noop },
    pitch: { state: { phase: 'done', run: runOf(PITCH) } },
  },
  { kind: 'detail', title: 'Brand outreach' },
)
