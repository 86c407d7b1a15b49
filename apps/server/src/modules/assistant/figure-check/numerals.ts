/** One way to read a numeral, and the step that it was rounded to. */
interface Reading {
  value: number
  step: number
}

/** A number as it stands in text, with its sign, scale and unit. */
export interface Numeral {
  start: number
  end: number
  /** "3.140" is 3.14 to some readers and 3,140 to others. */
  readings: Reading[]
  unit: 'percent' | 'ratio' | 'currency' | undefined
}

const SCALES: Record<string, number> = Object.fromEntries(
  Object.entries({
    1e3: 'k thousand mil mila mille tsd tausend тыс bin rb ribu ألف हज़ार 千 천',
    1e4: '万 萬 만',
    1e5: 'lakh लाख',
    1e6: 'm million millions millón millones milhão milhões milioni millionen mio млн milyon juta مليون',
    1e8: '億 亿 억',
    1e9: 'billion',
  }).flatMap(([scale, words]) => words.split(' ').map(word => [word, Number(scale)])),
)

const SMALL_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  )
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const WORD_VALUES: Record<string, number> = {
  ...Object.fromEntries(SMALL_WORDS.map((word, index) => [word, index])),
  ...Object.fromEntries(TENS_WORDS.map((word, index) => [word, (index + 2) * 10])),
  hundred: 100,
  thousand: 1e3,
  million: 1e6,
  twice: 2,
  double: 2,
  triple: 3,
}

const NUMBER_WORD = `(?:${[...SMALL_WORDS, ...TENS_WORDS, 'hundred', 'thousand', 'million'].join('|')})\\b`
const WORD_END = '(?![\\p{Script=Latin}\\p{Script=Cyrillic}])'
const NUMERAL = new RegExp(
  [
    '(?<sign>(?<![\\p{L}\\p{N}%])[+−-])?(?<symbol>\\p{Sc})?',
    "(?:(?<digits>\\p{Nd}+(?:[.,'’٫٬．，]\\p{Nd}+|(?<!\\p{Nd}{4})[ \\u00A0\\u202F]\\p{Nd}{3}(?!\\p{Nd}))*)",
    `(?:\\s?(?<scale>${Object.keys(SCALES).join('|')})${WORD_END}(?<rest>(?<=[万萬만])\\p{Nd}[\\p{Nd},]*)?)?`,
    `|(?<![\\p{L}'’])(?<words>${NUMBER_WORD}(?:(?:[ -]|(?<=hundred) and )${NUMBER_WORD})*)|\\b(?<multiple>twice|double|triple)(?= (?:as|the|your)\\b))`,
    `(?:\\s?(?:(?<percent>[%％٪]|per ?cent\\b|por ciento)|(?<ratio>[×倍배]|x${WORD_END}|times(?= (?:as|the|your|more|higher|better)\\b))|(?<code>\\p{Sc}(?!\\p{Nd})|(?:usd|eur|gbp|chf|cad|aud|nzd|sgd|dollars|euros)\\b)))?`,
  ].join(''),
  'giu',
)

/** Unicode keeps each script's digits in a run that starts at zero. */
function asciiDigit(digit: string): string {
  let steps = 0
  while (/\p{Nd}/u.test(String.fromCodePoint(digit.codePointAt(0)! - steps - 1))) steps++
  return String(steps % 10)
}

function wholeReading(value: number): Reading {
  return { value, step: 10 ** (/[1-9](0+)$/.exec(String(value))?.[1]?.length ?? 0) }
}

function readDigits(digits: string): Reading[] {
  const groups = digits.replaceAll(/\p{Nd}/gu, asciiDigit).split(/\D/)
  const marks = digits.match(/\P{Nd}/gu) ?? []
  const last = groups.at(-1)!
  const whole = wholeReading(Number(groups.join('')))
  const decimal = { value: Number(`${groups.slice(0, -1).join('')}.${last}`), step: 10 ** -last.length }
  const lastMark = marks.at(-1)
  if (!lastMark || !/[.,٫．，]/.test(lastMark) || (marks.length > 1 && lastMark === marks[0])) return [whole]
  return last.length === 3 && marks.length === 1 ? [whole, decimal] : [decimal]
}

function readWords(words: string): Reading {
  let [total, group] = [0, 0]
  for (const value of words
    .toLowerCase()
    .split(/[ -]/)
    .map(word => WORD_VALUES[word] ?? 0)) {
    if (value >= 1000) [total, group] = [total + (group || 1) * value, 0]
    else group = value === 100 ? (group || 1) * 100 : group + value
  }
  return wholeReading(total + group)
}

function readingsOf({ digits, scale, rest, words, multiple }: Record<string, string | undefined>): Reading[] {
  if (!digits) return [readWords((words ?? multiple)!)]
  const factor = SCALES[scale?.toLowerCase() ?? ''] ?? 1
  const [remainder] = rest ? readDigits(rest) : []
  return readDigits(digits).map(({ value, step }) => ({
    value: value * factor + (remainder?.value ?? 0),
    step: remainder?.step ?? step * factor,
  }))
}

/** Finds numbers in any script's digits and separators, and in English words. */
export function findNumerals(text: string): Numeral[] {
  return Array.from(text.matchAll(NUMERAL), ({ 0: source, index, groups = {} }) => ({
    start: index,
    end: index + source.length,
    readings: readingsOf(groups),
    unit: groups.percent
      ? 'percent'
      : groups.ratio || groups.multiple
        ? 'ratio'
        : groups.symbol || groups.code
          ? 'currency'
          : undefined,
  }))
}

/** Whether the next token could turn this word into a numeral. */
export function mayBecomeNumeral(word: string): boolean {
  return Object.keys(WORD_VALUES).some(known => known.startsWith(word.toLowerCase()))
}
