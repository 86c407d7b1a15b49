const EXPLANATIONS = {
  notConnected: 'Writing needs an AI model, and this server has none connected.',
  ceiling:
    "The AI model has reached this server's limit for today. Questions about your figures still work; try this one again tomorrow.",
  busy: 'You have several AI requests under way already. Try this one again when one has finished. It cost no credit.',
  restarting: 'The server is restarting. Please try again in a moment.',
  unreachable: "The AI model isn't answering right now. Please try again.",
  timedOut: 'The AI model took too long. Please try again.',
  tooLong: 'That is more than the AI model can read at once. Try a shorter message, or a new chat.',
  declined: 'The AI model declined to write this. Try putting it another way.',
  empty: 'The AI model gave no answer. Please try again.',
}

/** The model gave no usable reply. Its message is written for the creator. */
export class ModelFailure extends Error {
  readonly kind: keyof typeof EXPLANATIONS

  constructor(kind: ModelFailure['kind'], options?: ErrorOptions) {
    super(EXPLANATIONS[kind], options)
    this.kind = kind
  }
}
