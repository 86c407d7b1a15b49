import { isPlainObject, isUndefined, omitBy } from 'es-toolkit'

import { refusalOf } from '../../query/refusals.ts'
import type { Query } from '../../query/schema.ts'
import { querySchema } from '../../query/schema.ts'
import type { Situation } from '../context.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, GLUE, has, shapeOf, without } from '../language/tokens.ts'
import { applyCorrections, applyNegations } from './conditions.ts'
import { completeTokens, readFollowUp } from './follow-ups.ts'
import { fillImplied } from './implied.ts'
import { settle } from './post-questions.ts'
import { resolveEarlier } from './scope.ts'
import { accountsFor, SUBJECTS } from './subjects.ts'

function isBlank(value: unknown): boolean {
  return isUndefined(value) || ((Array.isArray(value) || isPlainObject(value)) && Object.keys(value).length === 0)
}

/** Only queries that the engine's own schema takes, whatever numbers and lists the text held. */
function checked(queries: Query[] | null | undefined): Query[] | null {
  const tidy = queries?.map(query => omitBy(query, isBlank) as Query)
  return tidy?.length && tidy.every(query => querySchema.safeParse(query).success && !refusalOf(query)) ? tidy : null
}

function prepare(tokens: Token[], situation: Situation): Token[] {
  return settle(
    applyNegations(
      resolveEarlier(fillImplied(completeTokens(applyCorrections(tokens), situation), situation), situation),
    ),
  )
}

/** The queries that a question asks for, or null unless every token of it is accounted for. */
export function interpret(question: Token[], situation: Situation): Query[] | null {
  const tokens = prepare(question, situation)
  const subject = SUBJECTS.find(({ isAbout }) => isAbout(tokens))!
  const followUp = situation.previous ? readFollowUp(tokens, subject, situation.previous) : undefined
  if (followUp !== undefined) return checked(followUp)
  const pointer = firstOf(tokens, 'that', 'those')
  const pointsAtNothing =
    pointer && subject === SUBJECTS.at(-1) && !has(tokens, 'post', 'posted', ...CONDITIONS) && !has(tokens, 'mine')
  const namesUnknownPosts =
    /^(?:those|these)$/.test(pointer?.text ?? '') &&
    !has(tokens.slice(0, tokens.indexOf(pointer!)), 'post', ...CONDITIONS) &&
    subject === SUBJECTS.at(-1) &&
    !has(tokens, 'term', 'bound', 'versus')
  const namesUnknownPost =
    pointer?.type === 'that' &&
    pointer.text.includes(' ') &&
    !has(tokens, 'order', 'position', 'price', 'period', 'term')
  const searchesForNothing =
    !has(tokens, 'term') &&
    (has(tokens, 'mention') ||
      (subject === SUBJECTS.at(-1) &&
        !has(tokens, 'unit', 'bound') &&
        /(?:post|format|one) (?:verb )?with (?:period |verb |$)/.test(shapeOf(tokens))))
  const continuesNothing =
    subject === SUBJECTS.at(-1) &&
    has(tokens.slice(0, 2), 'and', 'again', 'only') &&
    !has(tokens, 'wh', 'many', 'position') &&
    !(has(tokens, 'metric', 'post', 'format') && has(tokens, 'order', 'statistic'))
  return accountsFor(subject, tokens) &&
    !continuesNothing &&
    !pointsAtNothing &&
    !namesUnknownPost &&
    !namesUnknownPosts &&
    !searchesForNothing
    ? checked(subject.read(tokens))
    : null
}

const MOST_GUESSES = 4

/** Queries for whatever a text seems to mention, ignoring the rest of it. They are evidence for a model, never an answer. */
export function guessQueries(question: Token[], situation: Situation): Query[] {
  const tokens = prepare(question, situation).filter(
    (token, index, all) =>
      token.type !== 'number' ||
      has(
        [all[index - 1], all[index + 1]].filter(other => other !== undefined),
        'order',
      ),
  )
  const parts = [tokens, ...splitAt(tokens, 'and')]
  const guesses = parts.flatMap(part =>
    SUBJECTS.filter(({ isAbout }) => isAbout(part))
      .slice(0, has(part, 'post', 'format', 'metric') ? 2 : 1)
      .flatMap(({ accepts, read }) => {
        const understood = allOf(part, ...GLUE, ...accepts)
        return (
          checked(read(understood)) ??
          checked(
            read(
              without(understood, 'comparative', 'versus', 'not', 'rest', 'when', 'unit', 'trend', 'growth', 'people'),
            ),
          ) ??
          checked(read(allOf(understood, ...CONDITIONS, 'post'))) ??
          []
        )
      }),
  )
  const { previous } = situation
  const advice: Query[] = has(tokens, 'should') ? [{ ask: 'findings' }] : []
  const pointedAt: Query[] =
    previous && has(tokens, 'that', 'those')
      ? [previous.postIds.length > 0 ? { ask: 'list', filter: { postIds: previous.postIds } } : previous.query]
      : []
  return [
    ...new Map([...pointedAt, ...guesses, ...advice].map(query => [JSON.stringify(query), query])).values(),
  ].slice(0, MOST_GUESSES)
}

function splitAt(tokens: Token[], type: Token['type']): Token[][] {
  return tokens.reduce<Token[][]>(
    (parts, token) => (token.type === type ? [...parts, []] : parts.with(-1, [...parts.at(-1)!, token])),
    [[]],
  )
}
