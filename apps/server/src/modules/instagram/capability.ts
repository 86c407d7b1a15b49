import type { Capability } from '../../runtime.ts'

export const instagramCapability: Capability = {}
