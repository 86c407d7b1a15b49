import type { Capability } from '../../runtime.ts'

export const assistantCapability: Capability = {}
