import type { ReactNode } from 'react'
import { Fragment } from 'react'

/** Draws the parts of a result, which have no ids and are never reordered. */
export function byPosition<Part>(parts: Part[], draw: (part: Part, position: number) => ReactNode): ReactNode {
  // eslint-disable-next-line react/no-array-index-key
  return parts.map((part, position) => <Fragment key={position}>{draw(part, position)}</Fragment>)
}
