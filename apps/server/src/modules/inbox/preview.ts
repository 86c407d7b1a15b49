import type { Result } from '@iaa/contracts'
import { oneLine, toPlainText } from '@iaa/contracts'

const PREVIEW_LENGTH = 180

/** Cuts by code point, which bounds a push's size in bytes and never splits a surrogate pair. */
export function shorten(text: string, length: number): string {
  const points = [...text]
  return points.length <= length
    ? text
    : `${points
        .slice(0, length - 1)
        .join('')
        .replace(/\s\S{0,20}$/, '')}…`
}

/** A result's first words on one line, for a row of the inbox and for a push. */
export function previewOf({ blocks }: Result): string {
  const opening = blocks.find(block => block.type === 'text' || block.type === 'prose')
  const text = toPlainText({ blocks: opening ? [opening] : blocks })
  const [first] = blocks
  const caution = opening && first?.type === 'note' && first.tone === 'caution' ? first.text : ''
  return shorten(oneLine(`${caution} ${text}`), PREVIEW_LENGTH)
}
