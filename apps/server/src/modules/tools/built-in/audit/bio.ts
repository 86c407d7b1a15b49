import type { BioChecks } from '@iaa/analytics'
import { assembleBio, BIO_LIMIT, measureVoice, note } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'

import type { ToolContext } from '../../definition.ts'
import { splitOptions, unwrap } from '../shared/model-text.ts'
import { list, section } from '../shared/report.ts'

const JOBS: Record<keyof BioChecks, { name: string; advice: string }> = {
  niche: { name: 'Niche', advice: 'Name your subject in words that people would search for.' },
  promise: { name: 'Promise', advice: 'Say what a follower gets, and how often.' },
  contact: { name: 'Contact', advice: 'Add an email address, unless your profile has a contact button.' },
  link: { name: 'Link', advice: 'Add the one page that you most want people to open.' },
}

const CONTACT_BLANK = '📩 [your email]'
const ADDRESSES = /\S*@\S+|https?:\S+|www\.\S+/g

const TASK = 'You write Instagram bios. Use only facts from the data. Add no email address, link, hashtag or number.'

/** The model's lines that fit, with the creator's own contact line or a blank for one. Null if it made up an address or nothing fits. */
function adoptBio(reply: string, current: string, reading: BioChecks): string | null {
  const written = unwrap((splitOptions(reply)[0] ?? '').replace(/^(?:new )?bio:/i, ''))
  if (written.match(ADDRESSES)?.some(address => !current.includes(address))) return null
  const ownContact = current
    .split('\n')
    .filter(line => line.match(ADDRESSES)?.some(address => !written.includes(address)))
  const ending = reading.contact ? ownContact : [CONTACT_BLANK]
  const lines = written.split(/\n+|(?<=[.!?]) (?=\p{Lu})/u).map(line => line.trim())
  const fitting = lines
    .map((_, index) => [...lines.slice(0, index + 1), ...ending].join('\n'))
    .findLast(bio => bio.length <= BIO_LIMIT)
  return written && fitting ? fitting : null
}

async function rewrite({ account, model, write }: ToolContext, reading: BioChecks): Promise<string | null> {
  const voice = measureVoice(account)
  const current = account.profile.biography
  if (model !== 'connected' || (!voice && !current.trim())) return null
  const { text } = await write({
    task: TASK,
    request: `Write a new Instagram bio for me${voice?.language ? ` in ${voice.language.name}` : ''}, in under 20 words: first what I post about, then what followers get. Write only the bio, starting with "Bio:".`,
    material: { 'current bio': current, 'subjects of my posts': voice?.nicheWords.join(', ') ?? '' },
  })
  return adoptBio(text, current, reading)
}

export async function bioSection(
  context: ToolContext,
  reading: BioChecks,
): Promise<{ blocks: Block[]; isWritten: boolean }> {
  if (context.account.isSnapshot && !context.account.profile.biography)
    return {
      blocks: section('Bio', note('An export has no bio. Add yours with a file to have it checked.')),
      isWritten: false,
    }
  const written = await rewrite(context, reading)
  const text = written ?? assembleBio(context.account, reading)
  const checks = (Object.keys(JOBS) as (keyof BioChecks)[]).map(job => {
    const { name, advice } = JOBS[job]
    return reading[job]
      ? { title: `${name}: found` }
      : { title: `${name}: ${reading[job] === null ? 'could not tell' : 'not found'}`, detail: advice }
  })
  const isUnchanged = text === context.account.profile.biography.trim()
  const blocks = section(
    'Bio',
    list(checks),
    isUnchanged
      ? note('I found nothing to add to its words.')
      : { type: 'draft', label: `Bio rewrite (${text.length} of ${BIO_LIMIT} characters)`, text },
  )
  return { blocks, isWritten: written !== null }
}
