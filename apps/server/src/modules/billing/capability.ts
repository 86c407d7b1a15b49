import type { Capability } from '../../runtime.ts'

export const billingCapability: Capability = {}
