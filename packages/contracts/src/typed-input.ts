const NAMED_TIMES: Record<string, string> = { noon: '12:00', midday: '12:00', midnight: '00:00' }

/** "9", "9:30 pm", "21.30", "0930" or "noon" as HH:MM; null if it is not a time of day. */
export function readTimeOfDay(typed: string): string | null {
  const text = typed.normalize('NFKC').trim().toLowerCase()
  if (Object.hasOwn(NAMED_TIMES, text))
    return NAMED_TIMES[text]!
  const [, hours, minutes = '00', half] = text.match(/^(\d{1,2})(?:[:.h ]?([0-5]\d)(?::00)?|h)?\s*(?:([ap])\.?(?:\s?m\.?)?)?$/) ?? []
  const hour = Number(hours)
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23))
    return null
  return `${String(half ? hour % 12 + (half === 'p' ? 12 : 0) : hour).padStart(2, '0')}:${minutes}`
}

/** "08:00" as "8:00 AM". */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2))
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`
}

const EXPONENTS: Record<string, string> = { k: 'e3', m: 'e6' }

/** "10,000", "10 000", "10.000", "1.2k", "3,5%" or "−50" as a number; null if it is not one. */
export function readAmount(typed: string): number | null {
  const text = typed.normalize('NFKC').toLowerCase().replace(/[\s'’]/g, '').replace(/^[−–]/, '-')
  const [, sign, digits, unit = ''] = text.match(/^([+-]?)([\d.,]+)([km%])?$/) ?? []
  if (!digits)
    return null
  const isGrouped = !unit && /^[1-9]\d{0,2}(?:(?:,\d{3})+|(?:\.\d{3})+)$/.test(digits)
  const amount = Number(`${sign}${isGrouped ? digits.replace(/[.,]/g, '') : digits.replace(',', '.')}${EXPONENTS[unit] ?? ''}`)
  return Number.isFinite(amount) ? amount : null
}
