export interface ChatEvents {
  /** Numbered from 0, since deltas can overtake each other between server processes. */
  delta: { threadId: string, messageId: string, index: number, text: string }
  done: { threadId: string, messageId: string }
  error: { threadId: string, messageId: string, reason: string }
}
