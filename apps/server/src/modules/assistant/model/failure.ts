const EXPLANATIONS = {
  notConnected: 'Writing needs an AI model, and this server has none connected.',
  ceiling:
    "The AI model has reached this server's limit for today. Questions about your figures still work; try this one again tomorrow.",
  unreachable: "The AI model isn't answering right now. Please try again.",
  timedOut: 'The AI model took too long. Please try again.',
  empty: 'The AI model gave no answer. Please try again.',
}

/** The model gave no usable reply. Its message is written for the creator. */
export class ModelFailure extends Error {
  readonly kind: keyof typeof EXPLANATIONS

  constructor(kind: ModelFailure['kind']) {
    super(EXPLANATIONS[kind])
    this.kind = kind
  }
}
