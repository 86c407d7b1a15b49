import { TOOL_TEMPLATES } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'

import { StartContent } from './StartContent'

const handlers = { onDescribe: noop, onStart: noop, onDiscard: noop }

export default defineFixtures(StartContent, {
  fresh: { ...handlers, unfinished: [] },
  unfinished: { ...handlers, unfinished: [{ from: 'blank', draft: TOOL_TEMPLATES['reel-hooks'] }] },
})
