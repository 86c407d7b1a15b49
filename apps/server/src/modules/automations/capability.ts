import type { Capability } from '../../runtime.ts'

export const automationsCapability: Capability = {}
