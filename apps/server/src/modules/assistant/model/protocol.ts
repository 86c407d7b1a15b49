import type { wrapLanguageModel } from 'ai'

// The SDK's interface to a provider, whose types it does not export by name.
export type ProviderModel = ReturnType<typeof wrapLanguageModel>
export type CallOptions = Parameters<ProviderModel['doStream']>[0]
export type StreamPart =
  Awaited<ReturnType<ProviderModel['doStream']>>['stream'] extends ReadableStream<infer StreamPartOf>
    ? StreamPartOf
    : never
export type StreamPartOf<Type extends StreamPart['type']> = Extract<StreamPart, { type: Type }>

// What goes over the wire, as far as we change it.
export interface WireMessage {
  role: string
  content: string | null | { type: string; text?: string }[]
  reasoning_content?: string
  reasoning_details?: unknown
  tool_calls?: { function: { name: string; arguments: string }; reasoning_details?: unknown }[]
}

export interface WireRequest {
  messages: WireMessage[]
  tools?: { function: { name: string; description?: string; parameters: unknown } }[]
  [field: string]: unknown
}
