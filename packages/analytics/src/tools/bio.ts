import { upperFirst } from 'es-toolkit'

import type { Account } from '../account.ts'
import { foldText } from '../captions.ts'
import { perAccount } from '../per-account.ts'
import { detectLanguage, fitWithin, isContentWord, measureVoice, postsAbout, wordsOf } from '../voice/index.ts'

export const BIO_LIMIT = 150

const CONTACT = new RegExp(
  `${
    String.raw`\S@[\w-]+\.\w|\b(?:dms?|e-?mail|contact\w*|conta[tk]\w*|kontakt\w*|[ce]ollabs?|` +
    String.raw`colab\w*|[ie]nquir\w+|bookings?|management|mgmt|whatsapp)\b|`
  }[📩📧✉💌📬📨]|問い?合わ?せ|依頼|連絡`,
  'u',
)
const PROMISE = new RegExp(
  String.raw`\b(?:help\w*|teach\w*|shar(?:e|ing)|show(?:ing)?|learn|follow (?:for|along)|how to|tips?|recipes?|` +
    String.raw`guides?|ideas|tutorials?|reviews?|workouts?|videos|notes|lessons|advice|finds|outfits|routines|` +
    String.raw`behind the scenes|inspo|inspiration|daily|weekly|every|new)\b`,
)
const ROLE = new RegExp(
  String.raw`\b(?:baker|chef|cook|coach|trainer|artist|photographer|designer|stylist|illustrator|writer|author|` +
    String.raw`musician|teacher|nutritionist|dietitian|runner|gardener|potter|travel\w*|food\w*|fitness|fashion|` +
    String.raw`beauty|skincare|makeup|yoga|diy|finance|parenting|gaming)\b`,
)

/** Whether a bio does each of its four jobs. Null means that it could not be judged. */
export interface BioChecks {
  niche: boolean | null
  promise: boolean | null
  contact: boolean | null
  link: boolean | null
}

export const readBio = perAccount((account): BioChecks => {
  const { biography, name, website } = account.profile
  if (account.isSnapshot && !biography) return { niche: null, promise: null, contact: null, link: null }
  const bio = foldText(biography)
  const voice = measureVoice(account)
  const language = voice?.language ?? detectLanguage(biography)
  const hasWords = /\p{L}/u.test(bio)
  const words = wordsOf(`${name ?? ''} ${bio}`).filter(word => isContentWord(word, language))
  const usualTags = voice?.usualHashtags.join(' ') ?? ''
  const namesNiche =
    ROLE.test(bio) || words.some(word => usualTags.includes(word) || postsAbout(account, word).length >= 3)
  // The word lists are English, so their silence on another language proves nothing.
  const isEnglish = (language?.code ?? 'en') === 'en'
  return {
    niche: hasWords && (namesNiche || ((voice?.sample.length ?? 0) >= 5 ? false : null)),
    promise: hasWords && (PROMISE.test(bio) || (isEnglish ? false : null)),
    contact: CONTACT.test(bio),
    link: account.isSnapshot ? null : Boolean(website),
  }
})

/** The creator's own lines, with a line added for each job that they leave undone. What cannot be known is a blank in brackets. */
export function assembleBio(account: Account, checks: BioChecks): string {
  const niche = measureVoice(account)?.nicheWords.slice(0, 3).map(upperFirst).join(' · ') || '[What you post about]'
  const before = checks.niche === false ? [fitWithin(niche, 45)] : []
  const after = [
    ...(checks.promise === false ? ['[What followers get, and how often]'] : []),
    ...(checks.contact ? [] : ['📩 [your email]']),
  ]
  const room = BIO_LIMIT - [...before, '', ...after].join('\n').length
  return [...before, fitWithin(account.profile.biography.trim(), room), ...after].filter(Boolean).join('\n')
}
