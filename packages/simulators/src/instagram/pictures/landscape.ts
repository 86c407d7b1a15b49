import { range } from 'es-toolkit'

import type { Dice } from '../dice.ts'
import type { Scene } from './canvas.ts'
import { coverage, distance, hex, mix, SIDE } from './canvas.ts'

/** The top of the sky, the horizon and the nearest ridge. */
const PALETTES = [
  [0x6c7fb8, 0xffd1a1, 0x2b2f4f],
  [0xe58f7b, 0xffe6b3, 0x4a2f45],
  [0x8fc1d4, 0xf6f0d5, 0x1f4a45],
  [0x4b4f8c, 0xf5a88e, 0x1e2140],
  [0xb7cfc4, 0xfbe9c6, 0x39503a],
] as const
const SUN = hex(0xfffae8)
const RIDGES = 4

/** Ridges at sunrise. */
export function landscapeScene(dice: Dice): Scene {
  const palette = dice.pick(PALETTES)
  const [sky, horizon, ground] = [hex(palette[0]), hex(palette[1]), hex(palette[2])]
  const sun = { x: dice.between(0.25, 0.75), y: dice.between(0.3, 0.42) }
  const ridges = range(RIDGES).map(index => {
    const [phase, width] = [dice.between(0, 20), dice.between(3.5, 7)]
    const crestAt = (x: number): number =>
      0.5 +
      index * 0.12 +
      0.055 * Math.sin(x * width + phase) +
      0.018 * Math.sin(x * width * 2.7 + phase * 3) +
      0.005 * Math.sin(x * 41 + phase)
    const crest = range(SIDE).map(column => crestAt(column / SIDE))
    return { crest, tone: mix(mix(horizon, sky, 0.5), ground, (index + 1) / RIDGES) }
  })

  return (x, y) => {
    const fromSun = distance(x - sun.x, y - sun.y)
    let colour = mix(mix(sky, horizon, y * 2), SUN, Math.max(coverage(0.07 - fromSun), 0.5 * Math.exp(-fromSun * 7)))
    for (const { crest, tone } of ridges) {
      const depth = y - crest[x * SIDE]!
      colour = mix(colour, mix(tone, horizon, depth * 0.9), coverage(depth))
    }
    return colour
  }
}
