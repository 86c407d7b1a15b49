import { toPlainText } from '@iaa/contracts'
import { range } from 'es-toolkit'
import { expect, it } from 'vitest'

import { makeAccount, noisyPosts, NOW, withLabels } from '../../test/accounts.ts'
import { answerQuery, findFindings } from '../index.ts'

const scaled = (post, times) => ({ ...post, likes: Math.round(post.likes * times) })
const planted = seed =>
  withLabels(noisyPosts(seed, 120), seed).map(post => scaled(post, post.labels.subject === 'Tutorials' ? 1.6 : 1))
const findingsOf = posts => findFindings(makeAccount(posts), NOW)
const subjectsFound = posts => findingsOf(posts).flatMap(({ id }) => (id.startsWith('works:subject') ? id : []))
const liftText = posts => toPlainText(answerQuery(makeAccount(posts), { ask: 'lift', groupBy: 'subject' }, NOW))
const seeds = range(20)

it('finds a subject that does 1.6× the rest', () => {
  const named = seeds.filter(seed =>
    /top subject is “Tutorials”.*“Tutorials” is above the rest/.test(liftText(planted(seed))),
  )
  const found = seeds.filter(seed => subjectsFound(planted(seed)).join() === 'works:subject:Tutorials:engagement')
  expect(named.length).toBeGreaterThanOrEqual(19)
  expect(found.length).toBeGreaterThanOrEqual(17)
})

it('finds none once the same posts are labelled at random', () => {
  const shuffled = seeds.map(seed => withLabels(planted(seed), seed + 100))
  expect(shuffled.flatMap(subjectsFound)).toEqual([])
  // The comparison tries only four subjects, at the usual one false alarm in twenty.
  expect(shuffled.filter(posts => !liftText(posts).includes('No subject differs')).length).toBeLessThanOrEqual(2)
})

it('does not credit a subject with what its format does', () => {
  const posts = withLabels(noisyPosts(2, 120), 2).map(post =>
    post.mediaType === 'reel' ? { ...scaled(post, 4), labels: { ...post.labels, subject: 'Tutorials' } } : post,
  )
  expect(subjectsFound(posts)).toEqual([])
  expect(liftText(posts)).toContain('No subject differs')
})

it('gives two strong formats a purpose each, and never advises against either', () => {
  const posts = noisyPosts(5, 120).map(post => ({
    ...post,
    reach: post.reach * (post.mediaType === 'reel' ? 4 : 1),
    saves: Math.round(post.saves * ({ reel: 0.1, carousel: 4 }[post.mediaType] ?? 1)),
  }))
  const aboutBoth = findingsOf(posts).filter(({ id }) => /:format:(?:reel|carousel)/.test(id))
  expect(aboutBoth.map(({ action }) => action).sort()).toEqual([
    'For something people will keep, make a carousel.',
    'To reach more people, make a reel.',
  ])
  expect(aboutBoth.map(({ detail }) => detail).join()).not.toMatch(/\d\.\d+ (?:saves|accounts|for)/)
})

it('says it once when a subject and its hashtag pick the same posts', () => {
  const posts = planted(1).map(post => ({
    ...post,
    caption: post.labels.subject === 'Tutorials' ? '#howto' : 'A pot!',
  }))
  expect(findingsOf(posts).map(({ title }) => title)).toEqual(['“Tutorials” is your strong subject'])
})

it('names a weak day as a person would, and as Best times does', () => {
  const posts = makeAccount(noisyPosts(1, 120)).posts.map(post => scaled(post, post.weekday === 5 ? 0.4 : 1))
  expect(findingsOf(posts).map(({ title }) => title)).toContain('Fridays are your weak day')
  expect(toPlainText(answerQuery(makeAccount(posts), { ask: 'bestTimes' }, NOW))).toContain('Friday is clearly behind')
})
