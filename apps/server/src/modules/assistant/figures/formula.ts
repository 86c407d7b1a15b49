import { figure, formatNumber } from '@iaa/analytics'
import type { Figure } from '@iaa/contracts'
import { attempt, isEqual, uniq } from 'es-toolkit'
import jsep from 'jsep'

type FigureFinder = (id: string) => Figure | undefined

interface FormulaTerm {
  value: number
  /** In numbers, such as "13,279 ÷ 9,120". */
  shown: string
  operands: Figure[]
}

const OPERATORS: Record<string, { sign: string; apply: (a: number, b: number) => number }> = {
  '+': { sign: '+', apply: (a, b) => a + b },
  '-': { sign: '−', apply: (a, b) => a - b },
  '*': { sign: '×', apply: (a, b) => a * b },
  '/': { sign: '÷', apply: (a, b) => a / b },
}

function idOf(node: jsep.Expression): string {
  const { type, name, object, property } = node as jsep.Identifier & jsep.MemberExpression
  return (type as string) === 'MemberExpression' ? `${idOf(object)}.${idOf(property)}` : name
}

function evaluate(node: jsep.Expression, find: FigureFinder, isNested = false): FormulaTerm {
  if (node.type === 'Literal' && typeof node.value === 'number')
    return { value: node.value, shown: formatNumber(node.value), operands: [] }
  if (node.type === 'UnaryExpression' && node.operator === '-') {
    const { value, shown, operands } = evaluate((node as jsep.UnaryExpression).argument, find, true)
    return { value: -value, shown: `−${shown}`, operands }
  }
  const operator = node.type === 'BinaryExpression' && OPERATORS[node.operator as string]
  if (operator) {
    const { left, right } = node as jsep.BinaryExpression
    const [a, b] = [evaluate(left, find, left.operator !== node.operator), evaluate(right, find, true)]
    const shown = `${a.shown} ${operator.sign} ${b.shown}`
    return {
      value: operator.apply(a.value, b.value),
      shown: isNested ? `(${shown})` : shown,
      operands: [...a.operands, ...b.operands],
    }
  }
  const found = find(idOf(node))
  if (!found) throw new Error('Unknown figure')
  return { value: found.value, shown: formatNumber(found.value), operands: [found] }
}

/** Works out arithmetic over figures' ids, such as `p3.reach/reel.reach`. Undefined unless it depends on a figure. */
export function computeFormula(formula: string, find: FigureFinder): Figure | undefined {
  const [, term] = attempt(() => evaluate(jsep(formula), find))
  if (!term || !Number.isFinite(term.value)) return undefined
  // `f1*0+48000` would dress up any number as computed.
  const nudged = (operand: Figure): number =>
    evaluate(jsep(formula), id => (isEqual(find(id), operand) ? { ...operand, value: operand.value + 1 } : find(id)))
      .value
  if (term.operands.every(operand => nudged(operand) === term.value)) return undefined
  const lines = term.operands.map(({ display, label, basis }) => `${display}: ${label}${basis ? `. ${basis}` : ''}`)
  return figure(term.shown, 'other', term.value, { basis: uniq(lines).join('\n') })
}

/** Arithmetic on plain numbers, such as the creator's own. It can be checked, but it says nothing of the account. */
export function computePlainSum(formula: string): number | undefined {
  const [, node] = attempt(() => jsep(formula))
  return node?.type === 'BinaryExpression' ? attempt(() => evaluate(node, () => undefined))[1]?.value : undefined
}
