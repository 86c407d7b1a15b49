import type { ReportPart } from '../shared/report.ts'
import { list } from '../shared/report.ts'

interface Term {
  /** As the form offers it. */
  label: string
  /** What the model is to look for. */
  sign: string
  /** For the creator. */
  advice: string
  /** For the brand, when there is no model to word the reply. */
  reply?: string
}

/** What a brand's message may hold that is worth pushing back on, the gravest first. */
export const TERMS = {
  payFirst: {
    label: 'You pay, or give a login',
    sign:
      'the creator must buy the product, pay shipping or a fee, or hand over a password or code; ' +
      'not an ordinary cost, such as freight, in a deal that really pays them',
    advice: 'A real partner never needs your money, password or a login code.',
  },
  noDisclosure: {
    label: 'No ad label',
    sign: 'it should not be marked as an ad',
    advice: "Instagram's rules and most countries' laws require the label, and you carry the risk. Don't bend on this.",
    reply: 'I label all paid work as a paid partnership.',
  },
  script: {
    label: 'Their words or claims',
    sign: 'a script to follow word for word, or a claim that is unsafe or that the creator cannot know to be true',
    advice: 'Your name stands behind every claim. Take key points, write it yourself, and say only what you found.',
    reply: "I'll work from your key points, in my own words and with only claims that I can stand behind.",
  },
  perpetual: {
    label: 'Rights forever',
    sign: 'perpetual or unlimited rights, a buyout, or ownership of the content',
    advice: 'They could use your face and work for years on one payment. Keep ownership, and license it by the month.',
    reply: "I keep ownership and don't license in perpetuity, but we can renew by the month.",
  },
  product: {
    label: 'Payment in product',
    sign: 'product, credit or exposure stands in for some or all of the fee; not what is given on top of a real fee',
    advice: "Product is worth something if you want it, but it doesn't pay for your time.",
    reply: "I'm glad to feature the product, though it can't stand in for the fee.",
  },
  commission: {
    label: 'Commission',
    sign: 'pay depends on sales or results',
    advice: 'It puts all the risk on you. Take it on top of a fee, not in place of one.',
    reply: 'A commission is welcome on top of the fee.',
  },
  penalty: {
    label: 'Penalties',
    sign: 'the creator pays, or works for free, after a cancellation or a weak result',
    advice: 'The deal could cost you money. Strike it, and ask for half of the fee if they cancel.',
    reply: "I don't agree to penalties or free make-goods.",
  },
  profileSpace: {
    label: 'Your bio link or a pin',
    sign: 'their link in the bio, or a pinned post',
    advice: 'That space sends people to your own work. Lend it for a few days, or charge for it.',
    reply: 'A bio link or a pinned post is quoted separately.',
  },
  unlimitedRevisions: {
    label: 'Unlimited revisions',
    sign: 'unlimited or open-ended revisions',
    advice: 'The work would have no end. Include one round of changes, and charge for reshoots.',
    reply: 'The fee includes one round of changes.',
  },
  noEndDate: {
    label: 'Rights with no dates',
    sign: 'usage, ads or exclusivity with no length stated',
    advice: 'Get an end date in writing, or it may be read as forever.',
    reply: "Let's put the rights' end date in the agreement.",
  },
  latePayment: {
    label: 'Slow payment',
    sign: 'payment later than the end of the month after posting, or only past a minimum balance',
    advice: 'Ask for half up front, and the rest within 30 days of posting.',
    reply: 'My terms are half up front and half within 30 days of posting.',
  },
  guarantee: {
    label: 'Guaranteed results',
    sign: 'the creator must guarantee views, sales or a good review',
    advice: "You can't control reach. Promise the work, and share its insights afterwards.",
    reply: "I can't guarantee results, but I'll share the insights afterwards.",
  },
  rawFootage: {
    label: 'Raw footage',
    sign: 'raw or unedited files',
    advice: 'They can cut new ads from it. Leave it out, or quote for it separately.',
    reply: 'Raw footage is quoted separately.',
  },
  rush: {
    label: 'Rush',
    sign: 'due within a week',
    advice: 'Ask for more time, or add a rush fee.',
    reply: 'The timing is tight, so is there room to move the date?',
  },
} satisfies Record<string, Term>

export type TermId = keyof typeof TERMS
export const TERM_IDS = Object.keys(TERMS) as TermId[]

export function termsToPushBackOn(terms: TermId[] = []): ReportPart {
  return list(
    TERM_IDS.filter(id => terms.includes(id)).map(id => ({ title: TERMS[id].label, detail: TERMS[id].advice })),
  )
}

export function termOf(id: TermId): Term {
  return TERMS[id]
}
