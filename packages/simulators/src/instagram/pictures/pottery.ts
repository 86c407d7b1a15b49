import { clamp } from 'es-toolkit'

import type { Dice } from '../dice.ts'
import type { Colour, Scene } from './canvas.ts'
import { coverage, distance, hex, mix } from './canvas.ts'

/** Each pot's height, and its radius at even steps from foot to rim. */
const POTS: Record<string, { height: number; radii: number[]; hasHandle?: boolean }> = {
  vase: { height: 0.62, radii: [0.08, 0.2, 0.25, 0.17, 0.02, 0.085] },
  mug: { height: 0.4, radii: [0.15, 0.2, 0.185, 0.18], hasHandle: true },
  bowl: { height: 0.29, radii: [0.11, 0.27, 0.32, 0.34] },
  jug: { height: 0.55, radii: [0.12, 0.23, 0.2, 0.08, 0.135], hasHandle: true },
  planter: { height: 0.41, radii: [0.15, 0.25, 0.27, 0.23] },
  bottle: { height: 0.66, radii: [0.12, 0.17, 0.21, 0.18, 0, 0.04, 0.045] },
}
const GLAZES: Record<string, number> = {
  celadon: 0x8fb8a2,
  cobalt: 0x2f4f8f,
  rust: 0xb2552f,
  honey: 0xd39a3c,
  moss: 0x5f7345,
  tenmoku: 0x43302a,
  rose: 0xcf8f88,
  seafoam: 0x5fa3a6,
}
const WALLS = [0xefe4d4, 0xe3e6dc, 0xf0ddd2, 0xdde3e8, 0xebdcc0]
const [CLAY, WOOD, SHADE, LIGHT] = [hex(0xd8bf9f), hex(0xb58e68), hex(0x2a1e18), hex(0xfffbf0)]
const FOOT = 0.83

export const POT_NAMES = Object.keys(POTS)
export const GLAZE_NAMES = Object.keys(GLAZES)

function bezier(points: number[], along: number): number {
  return points.length === 1
    ? points[0]!
    : bezier(
        points.slice(1).map((point, index) => points[index]! + (point - points[index]!) * along),
        along,
      )
}

/** A glazed pot on a shelf in window light, for a subject such as "mug-celadon". */
export function potteryScene(subject: string, dice: Dice): Scene | undefined {
  const [potName = '', glazeName = ''] = subject.split('-')
  if (!POT_NAMES.includes(potName) || !GLAZE_NAMES.includes(glazeName)) return
  const { height, radii, hasHandle } = POTS[potName]!
  const glaze = hex(GLAZES[glazeName]!)
  const wall = hex(dice.pick(WALLS))
  const [centre, bareUpTo, beam] = [
    dice.between(0.46, 0.52) - (hasHandle ? 0.03 : 0),
    dice.between(0.12, 0.36),
    dice.between(0.1, 0.6),
  ]
  const outline = Array.from({ length: 501 }, (_, step) => bezier(radii, step / 500))
  const radiusAt = (rise: number): number => outline[Math.round(clamp(rise, 0, 1) * 500)]!
  const rim = radiusAt(1)

  function surfaceAt(rise: number, side: number): Colour {
    const glazed = coverage((rise - bareUpTo) * height + 0.006 * Math.sin(side * 5 + beam * 9))
    const body = mix(CLAY, mix(glaze, LIGHT, (rise - 0.6) * 0.4), glazed)
    const shaded = mix(body, SHADE, 0.2 * (side + 0.4) ** 2 + 0.02 * Math.sin(rise * 60))
    return mix(shaded, LIGHT, 0.3 * Math.exp(-(((side + 0.45) / 0.17) ** 2)))
  }

  return (x, y) => {
    const across = x - centre
    let colour = mix(wall, LIGHT, 0.55 * coverage(0.2 - Math.abs(x - beam - y * 0.45), 0.07))
    colour = mix(colour, mix(WOOD, wall, 0.45 - (y - 0.72)), coverage(y - 0.72))
    colour = mix(
      colour,
      SHADE,
      0.3 * coverage(1 - distance((across - 0.09) / (radiusAt(0.3) + 0.1), (y - FOOT) / 0.045), 0.8),
    )
    if (hasHandle) {
      const offCentre = Math.abs(distance(across - radiusAt(0.58) - 0.015, (y - FOOT + height * 0.56) * 0.85) - 0.09)
      colour = mix(colour, mix(glaze, SHADE, 0.15 + offCentre * 9), coverage(0.018 - offCentre))
    }

    // Seen from a little above, each ring of the pot dips towards the viewer.
    const level = (FOOT - y) / height
    const dip = 0.16 * Math.sqrt(Math.max(0, radiusAt(level) ** 2 - across ** 2))
    const rise = level + dip / height
    const onPot = coverage(Math.min(radiusAt(level) - Math.abs(across), rise * height, (1 - level) * height))
    if (onPot > 0) colour = mix(colour, surfaceAt(rise, across / radiusAt(level)), onPot)

    const mouth = 1 - distance(across / rim, (y - FOOT + height) / (rim * 0.16))
    colour = mix(colour, mix(glaze, LIGHT, 0.4), coverage(mouth, 0.06))
    return mix(colour, mix(glaze, SHADE, 0.45 - (0.2 * across) / rim), coverage(mouth - 0.09, 0.06))
  }
}
