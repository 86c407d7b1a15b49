import { probit } from 'simple-statistics'

/** The chance of calling pure noise a pattern, shared among everything that is tried at once. */
const FALSE_ALARM_RATE = 0.05

/** Ranks from 1, equal values sharing their mean rank, less the mean of all ranks. */
function centredRanks(values: number[]): number[] {
  const order = values.map((_, index) => index).sort((a, b) => values[a]! - values[b]!)
  const ranks = values.map(() => 0)
  for (let start = 0, end = 0; start < order.length; start = end) {
    while (end < order.length && values[order[end]!] === values[order[start]!]) end++
    for (const index of order.slice(start, end)) ranks[index] = (start + end - order.length) / 2
  }
  return ranks
}

/**
 * Prepares Mann–Whitney tests of parts of a sample against the rest. The returned function gives a z-score: positive when the
 * chosen values tend to be the higher ones. Ranks keep one viral post from making a pattern.
 */
export function rankTest(values: number[]): (isChosen: (index: number) => boolean) => number {
  const ranks = centredRanks(values)
  const size = ranks.length
  const squares = ranks.reduce((total, rank) => total + rank ** 2, 0)
  return isChosen => {
    let chosen = 0
    let total = 0
    ranks.forEach((rank, index) => {
      if (isChosen(index)) {
        chosen++
        total += rank
      }
    })
    const variance = (chosen * (size - chosen) * squares) / (size * (size - 1))
    return variance > 0 ? total / Math.sqrt(variance) : 0
  }
}

/** Whether a z-score is more than chance would give among `tries` comparisons. */
export function beatsChance(z: number, tries = 1): boolean {
  return Math.abs(z) > probit(1 - FALSE_ALARM_RATE / 2 / Math.max(1, tries))
}

export function differsClearly(a: number[], b: number[], tries = 1): boolean {
  return beatsChance(
    rankTest([...a, ...b])(index => index < a.length),
    tries,
  )
}
