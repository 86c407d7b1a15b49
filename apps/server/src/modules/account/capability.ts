import type { Capability } from '../../runtime.ts'

export const accountCapability: Capability = {}
