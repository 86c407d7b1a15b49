import type { PriceList } from '@iaa/analytics'
import { audienceGap, DELIVERABLES, note, ratePosts, say, USUAL_SHARES } from '@iaa/analytics'

import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { askForDollarValue, CURRENCY_FIELD, PER_DOLLAR_FIELD, readDollarValue } from './deals/currency.ts'
import { ownRatesIn } from './deals/form.ts'
import { gatherKit } from './media-kit/gather.ts'
import type { ReportPart } from './shared/report.ts'
import { report, section } from './shared/report.ts'

async function readPrices(context: ToolContext): Promise<{ prices: PriceList | null; saved?: ReportPart }> {
  const { currency } = context.inputs
  if (!currency) return { prices: null }
  const ownRates = ownRatesIn(await context.notes(), currency)
  const { perDollar, saved } = await readDollarValue(context, currency)
  if (!perDollar && !DELIVERABLES.every(deliverable => deliverable in ownRates)) throw askForDollarValue(currency)
  return { prices: { currency, ownRates, perDollar: perDollar ?? 1, shares: USUAL_SHARES }, saved }
}

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, inputs } = context
  const { prices, saved } = await readPrices(context)
  const kit = gatherKit(account, inputs.contact, prices)
  const gap = audienceGap(account)
  return report(context, {
    answer: [
      say`Your media kit is ready: one page, with your figures as of ${kit.datedOn}.`,
      { type: 'mediaKit', kit },
      { type: 'figures', figures: kit.headline },
      saved,
    ],
    sample: ratePosts(account.posts),
    detail: [
      kit.reach.length > 0 && { type: 'bars', title: 'Typical reach by format', bars: kit.reach },
      ...kit.audience.map((chart): ReportPart => ({ type: 'bars', ...chart })),
      gap ? note(`${gap}, so the page has no audience.`) : null,
      ...section('Best posts', kit.posts.length > 0 && { type: 'posts', posts: kit.posts }),
      ...section(
        'Rates',
        kit.rates.length > 0 && { type: 'figures', figures: kit.rates },
        prices &&
          note(
            'Your own rates from About me come first, then the rate formula. A price too small to pay for the work is left out.',
          ),
      ),
    ],
    nextStep: inputs.contact
      ? 'Attach the PDF to your next pitch, and make a new one each month.'
      : 'Add an email address under “Change inputs”, so that a brand can answer.',
    evidence: [
      { label: 'Reach', detail: 'The median of your last 12 of each format, so one hit cannot inflate it' },
      { label: 'Best posts', detail: 'The widest reach of the past year, without trial reels and collabs' },
    ],
  })
}

export const mediaKit: ToolDefinition = {
  id: 'media-kit',
  name: 'Media kit',
  description: 'A one-page PDF of your audience, reach and best posts',
  group: 'earn',
  tier: 'advanced',
  inputs: [
    {
      key: 'contact',
      label: 'Contact',
      type: 'text',
      isOptional: true,
      maxLength: 80,
      placeholder: 'Your email address',
    },
    { ...CURRENCY_FIELD, label: 'Show rates in', isOptional: true, default: undefined, placeholder: 'No rates' },
    PER_DOLLAR_FIELD,
  ],
  run,
}
