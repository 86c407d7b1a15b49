import type { ToolDefinition } from '../definition.ts'

export const BUILT_IN_TOOLS: ToolDefinition[] = []
