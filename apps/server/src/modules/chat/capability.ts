import type { Capability } from '../../runtime.ts'

export const chatCapability: Capability = {}
