import { ModelFailure } from './failure.ts'
import { Markers } from './markers.ts'

const PAIRS = [
  ...['think', 'thinking', 'thought', 'reasoning', 'seed:think'].map(tag => [`<${tag}>`, `</${tag}>`] as const),
  ['[think]', '[/think]'],
  ['◁think▷', '◁/think▷'],
  ['<|channel>', '<channel|>'],
  ['<unused94>', '<unused95>'],
  ['<start_of_thought>', '<end_of_thought>'],
  ['<|begin_of_thought|>', '<|end_of_thought|>'],
  ['<|start_thinking|>', '<|end_thinking|>'],
  ['<|channel|>analysis', '<|channel|>final<|message|>'],
] as const
const OPENERS = new Set<string>(PAIRS.map(([opener]) => opener))
const TAGS = new Markers(PAIRS.flat())
const PLAIN_REPLIES_TO_FORGET = 20

/**
 * Some chat templates open the reasoning in the prompt, so that only its closing tag tells it from the answer.
 * A model's text is therefore held back until it has shown that it does not do this.
 */
export class ReasoningHabit {
  #plainRepliesNeeded: number
  #wasSeen = false

  constructor(isKnownPlain: boolean) {
    this.#plainRepliesNeeded = isKnownPlain ? 0 : 1
  }

  get isPossible(): boolean {
    return this.#plainRepliesNeeded > 0
  }

  get isLikely(): boolean {
    return this.#wasSeen && this.isPossible
  }

  note(hadUnopenedReasoning: boolean): void {
    this.#wasSeen ||= hadUnopenedReasoning
    this.#plainRepliesNeeded = hadUnopenedReasoning ? PLAIN_REPLIES_TO_FORGET : this.#plainRepliesNeeded - 1
  }
}

/** Takes reasoning out of one reply's text. */
export class ReasoningFilter {
  readonly #habit: ReasoningHabit
  #pending = ''
  #held = ''
  #isInside = false
  #isMarked = false
  #hasShown = false

  constructor(habit: ReasoningHabit) {
    this.#habit = habit
  }

  /** This reply's reasoning is told apart from its answer, so the rest need not be held. */
  noteMarked(hadUnopenedReasoning = false): void {
    if (!this.#isMarked) this.#habit.note(hadUnopenedReasoning)
    this.#isMarked = true
  }

  push(piece: string): string {
    const { before, marker, after } = TAGS.split(this.#pending + piece)
    this.#pending = after
    if (!this.#isInside) this.#held += before
    if (!marker) return this.#isMarked || this.#hasShown || !this.#habit.isPossible ? this.#release() : ''

    const isOpener = OPENERS.has(marker.toLowerCase())
    const isUnopened = !isOpener && !this.#isInside && !this.#isMarked
    this.#isInside = isOpener
    this.noteMarked(isUnopened)
    // What has gone out was reasoning after all. A failed reply is wiped, and the next is held back.
    if (isUnopened && this.#hasShown) throw new ModelFailure('empty')
    if (isUnopened) this.#held = ''
    return this.push('')
  }

  end(isCut: boolean): string {
    if (!this.#isInside) this.#held += this.#pending
    if (!this.#isMarked && isCut && this.#habit.isLikely) return ''
    const rest = this.#release()
    if (this.#hasShown && !isCut) this.noteMarked()
    return rest
  }

  #release(): string {
    const text = this.#hasShown ? this.#held : this.#held.trimStart()
    this.#held = ''
    this.#hasShown ||= text !== ''
    return text
  }
}
