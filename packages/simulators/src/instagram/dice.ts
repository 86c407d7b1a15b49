import { hash } from 'node:crypto'

export interface Dice {
  between: (low: number, high: number) => number
  chance: (probability: number) => boolean
  pick: <Item>(items: readonly Item[]) => Item
}

/** The same seed always gives the same throws. */
export function createDice(seed: string | number): Dice {
  let throws = 0
  const next = (): number => Number.parseInt(hash('md5', `${seed}:${throws++}`).slice(0, 8), 16) / 2 ** 32
  return {
    between: (low, high) => low + next() * (high - low),
    chance: probability => next() < probability,
    pick: items => items[Math.floor(next() * items.length)]!,
  }
}
