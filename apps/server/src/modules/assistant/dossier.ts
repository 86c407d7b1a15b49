import type { Query } from '@iaa/analytics'
import type { Block, Result } from '@iaa/contracts'
import { truncate } from 'es-toolkit/compat'

import { Facts } from './figure-check/facts.ts'
import type { Lens } from './lens.ts'
import { describeEvidence } from './prompt.ts'

const CAPTIONS = { most: 3, length: 400 }

function stringsIn(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(stringsIn)
}

/** What one reply has been shown. Whatever goes to the model through it also becomes known to the figure check. */
export class Dossier {
  readonly facts = new Facts()
  readonly lookedUp: Result[] = []
  readonly #lens: Lens | null

  constructor(lens: Lens | null) {
    this.#lens = lens
  }

  /** Returns the text for the prompt. Posts that were looked up come with their captions, for requests such as "write one like it". */
  present(lookedUp: Result[], computed: Block[] = [], material: Record<string, unknown> = {}): string {
    const found = lookedUp.flatMap(result => result.blocks)
    const captions = found
      .flatMap(block => (block.type === 'posts' ? block.posts : []))
      .slice(0, CAPTIONS.most)
      .flatMap(({ id }) => this.#lens?.account.posts.find(post => post.id === id)?.caption ?? [])
      .map(caption => truncate(caption, { length: CAPTIONS.length, omission: '…' }))
    const quoted = {
      ...Object.fromEntries(captions.map((caption, index) => [`Caption of post ${index + 1}`, caption])),
      ...material,
    }
    this.lookedUp.push(...lookedUp)
    this.facts.addBlocks([...computed, ...found])
    stringsIn(quoted).forEach(text => this.facts.addQuotable(text))
    return describeEvidence([...computed, ...found], quoted)
  }

  lookUp(query: Query): string {
    const result = this.#lens?.read(query)
    return result ? this.present([result]) : 'That data is outside what this request may read.'
  }
}
