import type { Capability } from '../../runtime.ts'

export const homeCapability: Capability = {}
