import type { BlockOf } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { useState } from 'react'
import Svg, { Circle, Polyline } from 'react-native-svg'

import { usePalette } from '@/theme'

import { Column, Inline } from '../../ui/stack'
import { Text } from '../../ui/text'

const HEIGHT = 88
const MARGIN = 4

type Point = BlockOf<'line'>['points'][number]

/** Neighbouring stretches of one kind, as positions in the series. A stretch that touches an estimate is one. */
function splitByCertainty(points: Point[]): { isEstimate: boolean; positions: number[] }[] {
  const stretches: ReturnType<typeof splitByCertainty> = []
  for (let position = 1; position < points.length; position++) {
    const isEstimate = Boolean(points[position - 1]?.isEstimate || points[position]?.isEstimate)
    const last = stretches.at(-1)
    if (last?.isEstimate === isEstimate) last.positions.push(position)
    else stretches.push({ isEstimate, positions: [position - 1, position] })
  }
  return stretches
}

const caption = ({ label, value }: Point): string => `${label} · ${value.toLocaleString('en-US')}`

export function LineChart({ points, summary }: BlockOf<'line'>): ReactNode {
  const palette = usePalette()
  const [width, setWidth] = useState(0)
  const [first, last] = [points[0], points.at(-1)]
  if (!first || !last)
    return (
      <Text kind="detail" tone="secondary">
        {summary}
      </Text>
    )

  const values = points.map(point => point.value)
  const [low, high] = [Math.min(...values), Math.max(...values)]
  const x = (position: number): number =>
    MARGIN + (width - 2 * MARGIN) * (points.length > 1 ? position / (points.length - 1) : 1)
  const y = (position: number): number =>
    MARGIN + (HEIGHT - 2 * MARGIN) * (high > low ? (high - values[position]!) / (high - low) : 0.5)

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {width > 0 &&
          splitByCertainty(points).map(({ isEstimate, positions }) => (
            <Polyline
              key={positions[0]}
              points={positions.map(position => `${x(position)},${y(position)}`).join(' ')}
              fill="none"
              stroke={isEstimate ? palette.secondary : palette.text}
              strokeWidth={1.5}
              strokeLinejoin="round"
              strokeDasharray={isEstimate ? '4 3' : undefined}
            />
          ))}
        {width > 0 && <Circle cx={x(points.length - 1)} cy={y(points.length - 1)} r={3} fill={palette.text} />}
      </Svg>
      <Inline isSpread wraps>
        <Text kind="meta" tone="secondary">
          {points.length > 1 ? caption(first) : ''}
        </Text>
        <Text kind="meta" tone="secondary">
          {caption(last)}
        </Text>
      </Inline>
      {points.some(point => point.isEstimate) && (
        <Text kind="detail" tone="secondary">
          The dashed part is an estimate.
        </Text>
      )}
    </Column>
  )
}
