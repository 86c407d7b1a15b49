import { clamp } from 'es-toolkit'
import { encode } from 'fast-png'

export type Colour = [red: number, green: number, blue: number]

/** The colour at a point, with both coordinates running from 0 to 1, from the top left. */
export type Scene = (x: number, y: number) => Colour

const SIDE = 256

export function hex(value: number): Colour {
  return [value >> 16, (value >> 8) & 255, value & 255]
}

export function mix(from: Colour, to: Colour, amount: number): Colour {
  const share = clamp(amount, 0, 1)
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share, from[2] + (to[2] - from[2]) * share]
}

/** How much of a pixel a shape covers, given how far inside its edge the pixel is. */
export function coverage(depth: number, softness = 1 / SIDE): number {
  return clamp(depth / softness + 0.5, 0, 1)
}

export function paint(scene: Scene): Uint8Array {
  const data = new Uint8Array(SIDE * SIDE * 3)
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++)
    data.set(scene((pixel % SIDE) / SIDE, Math.floor(pixel / SIDE) / SIDE), pixel * 3)
  return encode({ width: SIDE, height: SIDE, data, channels: 3 })
}
