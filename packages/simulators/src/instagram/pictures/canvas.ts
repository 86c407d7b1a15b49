import { clamp } from 'es-toolkit'
import { encode } from 'fast-png'

export type Colour = [red: number, green: number, blue: number]

/** The colour at a point, with both coordinates running from 0 to 1, from the top left. */
export type Scene = (x: number, y: number) => Colour

export const SIDE = 256

export function hex(value: number): Colour {
  return [value >> 16, (value >> 8) & 255, value & 255]
}

export function mix(from: Colour, to: Colour, share: number): Colour {
  if (share <= 0) return from
  if (share >= 1) return to
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share, from[2] + (to[2] - from[2]) * share]
}

/** Several times quicker than `Math.hypot`. */
export const distance = (x: number, y: number): number => Math.sqrt(x * x + y * y)

/** How much of a pixel a shape covers, given how far inside its edge the pixel is. */
export function coverage(depth: number, softness = 1 / SIDE): number {
  return clamp(depth / softness + 0.5, 0, 1)
}

export function paint(scene: Scene): Uint8Array {
  const data = new Uint8Array(SIDE * SIDE * 3)
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    const colour = scene((pixel % SIDE) / SIDE, Math.floor(pixel / SIDE) / SIDE)
    for (let channel = 0; channel < 3; channel++) data[pixel * 3 + channel] = colour[channel]!
  }
  return encode({ width: SIDE, height: SIDE, data, channels: 3 })
}
