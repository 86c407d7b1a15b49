import type { Sentence } from '@iaa/analytics'
import { coverageStep, findFindings, patternPosts, say, sayAll } from '@iaa/analytics'
import { listItem } from '@iaa/contracts'
import { union } from 'es-toolkit'

import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { attentionSection, subjectsSection } from './audit/attention.ts'
import { bioSection, reviewBio } from './audit/bio.ts'
import type { Audit } from './audit/fixes.ts'
import { findFixes } from './audit/fixes.ts'
import {
  audienceSection,
  blindSpots,
  changesSection,
  formatSection,
  scoreboard,
  strengthsSection,
  trendSection,
} from './audit/sections.ts'
import { measureCadence, sayCadence } from './shared/cadence.ts'
import { recentPosts } from './shared/habits.ts'
import { ANSWER, list, report, section } from './shared/report.ts'

const LEADS = [
  'I found nothing to fix.',
  'One fix matters most:',
  'Two fixes matter most:',
  'These three fixes matter most:',
]

function asAnswer(sentence: Sentence): Sentence {
  return { ...sentence, figures: sentence.figures.map(stated => ({ ...stated, ...ANSWER })) }
}

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, now } = context
  const bio = await reviewBio(context)
  const audit: Audit = {
    account,
    now,
    findings: findFindings(account, now),
    bio: bio.checks,
    cadence: measureCadence(account, now),
  }
  const allFixes = findFixes(audit)
  const fixes = allFixes.slice(0, 3)
  const previous = await context.previous()
  return report(context, {
    answer: [
      say`${LEADS[fixes.length]}`,
      list(
        fixes.map(({ title, evidence, action }, rank) =>
          listItem(title, sayAll(rank === 0 ? asAnswer(evidence) : evidence, action)),
        ),
        true,
      ),
      { type: 'figures', figures: scoreboard(audit) },
    ],
    shortfall: bio.shortfall,
    sample: union(recentPosts(account), patternPosts(account)),
    detail: [
      ...(previous ? changesSection(audit, allFixes, previous) : []),
      ...strengthsSection(audit, fixes),
      ...bioSection(account, bio),
      ...section('Cadence', sayCadence(audit.cadence)),
      ...formatSection(account),
      ...subjectsSection(account),
      ...attentionSection(account),
      ...trendSection(audit),
      ...audienceSection(account),
      ...section('What I could not see', blindSpots(account)),
    ],
    nextStep: `${fixes[0]?.action.replace(' below', ' above') ?? 'Keep going as you are.'} Run another audit in a month to see what changed.`,
    evidence: [
      {
        label: 'Ranking',
        detail:
          'An empty profile or a silence comes first, then patterns that your own results prove, then rules of thumb',
      },
      ...audit.findings.flatMap(finding => finding.evidence),
      {
        label: 'Bio',
        detail: bio.rewrite
          ? 'A model judged and rewrote it'
          : 'Checked for words that also appear in your captions and hashtags, and for common English phrases',
      },
      coverageStep(account),
    ],
    answeredBy: bio.rewrite ? 'model' : 'analyst',
    followUps: ['What is working for me?', 'When should I post?'],
  })
}

export const profileAudit: ToolDefinition = {
  id: 'profile-audit',
  name: 'Profile audit',
  description: 'The three fixes that matter most, with the evidence',
  group: 'analyze',
  tier: 'basic',
  inputs: [],
  run,
}
