/** One way to read a numeral. "3.140" is 3.14 to some readers and 3,140 to others. */
export interface NumeralValue {
  value: number
  /** The place of its last digit: 100 for "50.5k". */
  step: number
  hasDecimalComma: boolean
}

/** A number as it stands in text. `start` and `end` span its sign, digits and scale, but not its unit. */
export interface Numeral {
  start: number
  end: number
  sign: -1 | 0 | 1
  values: NumeralValue[]
  unit: 'percent' | 'multiple' | 'money' | undefined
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

const WORD_END = String.raw`(?![\p{Script=Latin}\p{Script=Cyrillic}])`
const CURRENCY = Intl.supportedValuesOf('currency').join('|')
const NUMERAL = new RegExp(
  [
    String.raw`(?<![\p{Script=Latin}\p{N}_#@])(?<sign>(?<!%)[+−-])?`,
    String.raw`(?<digits>\p{Nd}{1,20}(?:[.,'’٫٬．，]\p{Nd}{1,20}|(?<!\p{Nd}{4})[ \u00A0\u202F]\p{Nd}{3}(?!\p{Nd})){0,6})`,
    String.raw`(?:\s?(?<scale>${Object.keys(SCALES).join('|')})${WORD_END}(?<rest>(?<=[万萬만])\p{Nd}[\p{Nd},]{0,4})?)?`,
  ].join(''),
  'giu',
)
const UNITS = {
  percent: /^\s?[%％٪]/,
  multiple: new RegExp(String.raw`^\s?(?:[×倍배]|x${WORD_END})`, 'u'),
  money: new RegExp(String.raw`^\s?(?:\p{Sc}|[円元원]|(?:${CURRENCY})\b)`, 'u'),
}
const MONEY_BEFORE = new RegExp(String.raw`(?:\p{Sc}|\b(?:${CURRENCY}))\s?(?:[\d.,]+k?\s?[–-]\s?)?$`, 'u')

/** Unicode keeps each script's digits in a run that starts at zero. */
function asciiDigit(digit: string): string {
  let steps = 0
  while (/\p{Nd}/u.test(String.fromCodePoint(digit.codePointAt(0)! - steps - 1))) steps++
  return String(steps % 10)
}

function readDigits(digits: string): NumeralValue[] {
  const groups = digits.replaceAll(/\p{Nd}/gu, asciiDigit).split(/\D/)
  const marks = digits.match(/\P{Nd}/gu) ?? []
  const [last, lastMark = ''] = [groups.at(-1)!, marks.at(-1)]
  const whole = { value: Number(groups.join('')), step: 1, hasDecimalComma: /[.\s]/.test(lastMark) }
  const decimal = {
    value: Number(`${groups.slice(0, -1).join('')}.${last}`),
    step: 10 ** -last.length,
    hasDecimalComma: lastMark === ',',
  }
  if (!/[.,٫．，]/.test(lastMark) || (marks.length > 1 && lastMark === marks[0])) return [whole]
  if (last.length !== 3 || marks.length > 1) return [decimal]
  // Nobody writes 48 as "48,000".
  return Number(last) === 0 ? [whole] : [whole, decimal]
}

function unitAround(text: string, start: number, end: number): Numeral['unit'] {
  const after = text.slice(end, end + 6)
  const unit = (['percent', 'multiple', 'money'] as const).find(name => UNITS[name].test(after))
  return unit ?? (MONEY_BEFORE.test(text.slice(Math.max(0, start - 20), start)) ? 'money' : undefined)
}

/** Finds numbers in any script's digits and separators. Digits inside a word, tag or handle are not one. */
export function findNumerals(text: string): Numeral[] {
  return Array.from(text.matchAll(NUMERAL), ({ 0: source, index: start, groups }) => {
    const { sign, digits, scale = '', rest } = groups!
    const factor = SCALES[scale.toLowerCase()] ?? 1
    const [remainder] = rest ? readDigits(rest) : []
    const end = start + source.length
    return {
      start,
      end,
      sign: sign ? (sign === '+' ? 1 : -1) : 0,
      values: readDigits(digits!).map(({ value, step, hasDecimalComma }) => ({
        value: value * factor + (remainder?.value ?? 0),
        step: remainder?.step ?? step * factor,
        hasDecimalComma,
      })),
      unit: unitAround(text, start, end),
    }
  })
}
