const NAMED_TIMES: Record<string, string> = { noon: '12:00', midday: '12:00', midnight: '00:00' }

/** "9", "9:30 pm", "21.30", "0930" or "noon" as HH:MM; null if it is not a time of day. */
export function readTimeOfDay(typed: string): string | null {
  const text = typed.normalize('NFKC').trim().toLowerCase()
  if (Object.hasOwn(NAMED_TIMES, text)) return NAMED_TIMES[text]!
  const [, hours, minutes = '00', half] =
    text.match(/^(\d{1,2})(?:[:.h ]?([0-5]\d)(?::00)?|h)?\s*(?:([ap])\.?(?:\s?m\.?)?)?$/) ?? []
  const hour = Number(hours)
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23)) return null
  return `${String(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour).padStart(2, '0')}:${minutes}`
}

/** "08:00" as "8:00 AM". */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2))
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`
}

const NUMBER_SHAPES: [shape: RegExp, toPlain: (text: string) => string][] = [
  [/^[1-9]\d{0,2}(?:(?:,\d{2})*,\d{3})+(?:\.\d+)?$/, text => text.replaceAll(',', '')],
  [/^[1-9]\d{0,2}(?:(?:\.\d{3})+,\d+|(?:\.\d{3}){2,})$/, text => text.replaceAll('.', '').replace(',', '.')],
  [/^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/, text => text.replace(',', '.')],
]
const SUFFIX_EXPONENTS: Record<string, number> = { '': 0, 'k': 3, 'm': 6 }

const POINT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/

/**
 * What a typed number can mean: "1,200", "1 200", "1.200,50", "1.2k", "−50", "$45" or "10%". Empty if it is not one.
 * "1.200" has two meanings, the whole one first.
 */
export function readingsOf(typed: string): number[] {
  const [, sign = '', digits = '', suffix = ''] =
    typed
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s'’]/g, '')
      .replace(/^[−–]/, '-')
      .match(/^([-+]?)(?:[a-z]{0,2}\p{Sc})?([\d.,]{1,24})([km]?)[\p{Sc}%円]?$/u) ?? []
  const toPlain = NUMBER_SHAPES.find(([shape]) => shape.test(digits))?.[1]
  if (!toPlain) return []
  const whole = !suffix && POINT_OR_THOUSANDS.test(digits) ? [digits.replace('.', '')] : []
  return [...whole, toPlain(digits)].map(plain => Number(`${sign}${plain}e${SUFFIX_EXPONENTS[suffix]}`))
}

/** A count or a percentage. Neither has three decimals, so "10.000" is ten thousand. */
export function readAmount(typed: string): number | null {
  return readingsOf(typed)[0] ?? null
}

/** A spelling that reads back as this number alone. */
export function spellNumber(number: number): string {
  return readingsOf(String(number)).length > 1 ? `${number}0` : String(number)
}
