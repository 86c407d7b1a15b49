import { oneLine } from '@iaa/contracts'
import { upperFirst } from 'es-toolkit'

const LONGEST_TITLE = 60
const characters = new Intl.Segmenter()

/** A message's opening on one line, cut between words where it can be. */
export function titleFrom(text: string): string {
  const line = upperFirst(oneLine(text))
  if (line.length <= LONGEST_TITLE) return line
  const opening = line.slice(0, characters.segment(line).containing(LONGEST_TITLE)!.index)
  return `${opening.replace(/(?<=.{30})[\s,;:]+(?:[^\s,:;]\S*)?$/, '')}…`
}
