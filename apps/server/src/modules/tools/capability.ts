import type { Capability } from '../../runtime.ts'

export const toolsCapability: Capability = {}
