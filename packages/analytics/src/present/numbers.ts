import { memoize } from 'es-toolkit'

const upToDecimals = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en-US', { maximumFractionDigits }),
)
const twoSignificant = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 2 })
const twoDecimals = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 })

/** In full, with more decimals the smaller it is: "12,480", "104.5", "3.25", "0.039". */
export function formatNumber(value: number): string {
  const size = Math.abs(value)
  return (size < 0.1 ? twoSignificant : upToDecimals(Number(size < 10) + Number(size < 1000))).format(value + 0)
}

/** A share that is already in percent: "73.1%". */
export function formatPercent(percent: number): string {
  return `${(Math.abs(percent) < 1 ? twoSignificant : upToDecimals(1)).format(percent)}%`
}

/** An engagement rate, always with two decimals: "3.28%". */
export function formatRate(percent: number): string {
  return `${twoDecimals.format(percent)}%`
}

/** "+1,175" or "−40" */
export function formatSigned(value: number, format: (size: number) => string = formatNumber): string {
  return `${['−', '', '+'][Math.sign(value) + 1]}${format(Math.abs(value))}`
}

/** "3.1×" */
export function formatMultiple(ratio: number): string {
  return `${upToDecimals(ratio < 2 ? 2 : 1).format(ratio)}×`
}

const moneyFormat = memoize((currency: string) =>
  memoize(
    (digits: number) =>
      new Intl.NumberFormat('en-US', {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  ),
)

/** "€1,164" */
export function formatMoney(amount: number, currency: string, decimals = 0): string {
  return moneyFormat(currency)(decimals).format(amount)
}
