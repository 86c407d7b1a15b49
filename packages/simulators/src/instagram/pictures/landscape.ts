import { range } from 'es-toolkit'

import type { Dice } from '../dice.ts'
import type { Scene } from './canvas.ts'
import { coverage, hex, mix } from './canvas.ts'

/** The top of the sky, the horizon and the nearest ridge. */
const PALETTES = [
  [0x6C7FB8, 0xFFD1A1, 0x2B2F4F],
  [0xE58F7B, 0xFFE6B3, 0x4A2F45],
  [0x8FC1D4, 0xF6F0D5, 0x1F4A45],
  [0x4B4F8C, 0xF5A88E, 0x1E2140],
  [0xB7CFC4, 0xFBE9C6, 0x39503A],
] as const
const SUN = hex(0xFFFAE8)
const RIDGES = 4

/** Ridges at sunrise. */
export function landscapeScene(dice: Dice): Scene {
  const palette = dice.pick(PALETTES)
  const [sky, horizon, ground] = [hex(palette[0]), hex(palette[1]), hex(palette[2])]
  const sun = { x: dice.between(0.25, 0.75), y: dice.between(0.3, 0.42) }
  const ridges = range(RIDGES).map(index => ({ base: 0.5 + index * 0.12, phase: dice.between(0, 20), width: dice.between(3.5, 7), tone: mix(mix(horizon, sky, 0.5), ground, (index + 1) / RIDGES) }))

  return (x, y) => {
    const fromSun = Math.hypot(x - sun.x, y - sun.y)
    let colour = mix(mix(sky, horizon, y * 2), SUN, Math.max(coverage(0.07 - fromSun), 0.5 * Math.exp(-fromSun * 7)))
    for (const { base, phase, width, tone } of ridges) {
      const depth = y - base - 0.055 * Math.sin(x * width + phase) - 0.018 * Math.sin(x * width * 2.7 + phase * 3) - 0.005 * Math.sin(x * 41 + phase)
      colour = mix(colour, mix(tone, horizon, depth * 0.9), coverage(depth))
    }
    return colour
  }
}
