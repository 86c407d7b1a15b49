import type { MarkedOptions, Token } from 'marked'
import { Lexer } from 'marked'

/** Each level of nesting reads its text once more. */
const MOST_READINGS = 24
/** Each can send the lexer searching to the end of its paragraph. */
const MARKS = /[*_~[(<`@#\n]| (?= )/g
const MOST_MARKS_IN_A_PARAGRAPH = 300
/** A quote that keeps breaking off has its remaining lines copied each time. */
const MOST_QUOTES_AND_ITEMS = 400

/**
 * marked takes quadratic time, or overflows its stack, on the text of a model that is stuck repeating a mark.
 * This lexer throws instead, once its work is out of proportion to the text.
 */
export class BoundedLexer extends Lexer {
  private allowance: number
  private blocks = 0

  constructor(options: MarkedOptions, textLength: number) {
    super(options)
    this.allowance = MOST_READINGS * (textLength + 1)
  }

  override blockTokens<Tokens extends Token[]>(source: string, tokens?: Tokens, isClipped?: boolean): Tokens {
    this.spend(++this.blocks > MOST_QUOTES_AND_ITEMS ? Infinity : source.length)
    return super.blockTokens(source, tokens, isClipped) as Tokens
  }

  // A table's short rows are padded with empty cells, so those cost something too.
  override inline(source: string, tokens?: Token[]): Token[] {
    this.spend(MOST_READINGS / 4)
    return super.inline(source, tokens)
  }

  override inlineTokens(source: string, tokens?: Token[]): Token[] {
    this.spend((source.match(MARKS)?.length ?? 0) > MOST_MARKS_IN_A_PARAGRAPH ? Infinity : source.length)
    return super.inlineTokens(source, tokens)
  }

  private spend(work: number): void {
    this.allowance -= work
    if (this.allowance < 0) throw new RangeError('This text has too many marks to be markdown.')
  }
}
