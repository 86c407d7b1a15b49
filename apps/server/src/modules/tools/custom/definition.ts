import type { Account } from '@iaa/analytics'
import { note, postCard } from '@iaa/analytics'
import type { Block, PostMetric, Result, Scope, ToolField, ToolInputs } from '@iaa/contracts'
import { findReferenced, replaceReferences } from '@iaa/contracts'
import type { CustomToolRow, UserRow } from '@iaa/db'
import { uniqBy } from 'es-toolkit'

import type { Runtime } from '../../../runtime.ts'
import { figuresForInstructions, illustrate, previewScopes, writingToResult } from '../../assistant/index.ts'
import { requireAccount } from '../../instagram/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'

type CustomToolSpec = Pick<CustomToolRow, 'name' | 'description' | 'instructions' | 'scopes' | 'inputs'>

const TASK =
  'The creator made a tool, and their message is its instructions. Carry them out and give only the finished ' +
  'result, with no preamble. If they need data that you were not given, say which data is missing.'

/** The instructions with each input in its place. Inputs that they never mention are listed after them. */
function fillIn({ instructions, inputs: fields }: CustomToolSpec, inputs: ToolInputs): string {
  // A caption is only ever quoted data, so a post is named here and given separately.
  const wordsFor = ({ key, label, type }: ToolField): string =>
    !Object.hasOwn(inputs, key) ? '(not given)' : type === 'post' ? `the post quoted as “${label}”` : inputs[key]!
  const unmentioned = new Set(fields.filter(({ key }) => Object.hasOwn(inputs, key)))
  const filled = replaceReferences(instructions, name => {
    const field = findReferenced(fields, name)
    if (field) unmentioned.delete(field)
    return field && wordsFor(field)
  })
  return [filled, ...Array.from(unmentioned, field => `${field.label}: ${wordsFor(field)}`)].join('\n')
}

/** The rules let a tool ask for a post only if it may see posts. Reach and saves need their own scope. */
function chosenPosts(
  { inputs: fields, scopes }: CustomToolSpec,
  inputs: ToolInputs,
  account: Account,
): { blocks: Block[]; captions: Record<string, string> } {
  const metrics: PostMetric[] = scopes.includes('insights')
    ? ['likes', 'comments', 'reach', 'saves']
    : ['likes', 'comments']
  const chosen = fields.flatMap(({ key, label, type }) =>
    type === 'post' ? account.posts.filter(post => post.id === inputs[key]).map(post => ({ label, post })) : [],
  )
  return {
    blocks:
      chosen.length > 0
        ? [
            {
              type: 'posts',
              posts: uniqBy(chosen, ({ post }) => post.id).map(({ post }) => postCard(post, account, metrics)),
            },
          ]
        : [],
    captions: Object.fromEntries(chosen.map(({ label, post }) => [label, post.caption ?? ''])),
  }
}

async function run(
  tool: CustomToolSpec,
  { account, now, inputs, write, withoutModel }: ToolContext,
): Promise<ToolOutcome> {
  const request = fillIn(tool, inputs)
  const chosen = chosenPosts(tool, inputs, account)
  const missing = await withoutModel()
  if (missing) {
    const related = figuresForInstructions({ account, now }, tool.scopes, request)
    const blocks = [...chosen.blocks, ...related.blocks]
    const heading: Block[] = blocks.length > 0 ? [{ type: 'heading', text: 'Related figures' }] : []
    return { ...related, blocks: [...heading, ...blocks, missing], answeredBy: 'stand-in', isFree: blocks.length === 0 }
  }
  const writing = await write({
    task: TASK,
    request,
    scopes: tool.scopes,
    evidence: chosen.blocks,
    material: chosen.captions,
    mayLookUp: true,
  })
  const posts = writing.posts.filter(({ id }) => !Object.values(inputs).includes(id))
  const computed = [...chosen.blocks, ...illustrate({ ...writing, posts })]
  return writingToResult(writing, {
    blocks: computed.length > 0 ? [{ type: 'heading', text: 'From your account' }, ...computed] : [],
    evidence: [],
  })
}

export function defineCustomTool(tool: CustomToolSpec): Omit<ToolDefinition, 'id'> {
  return {
    name: tool.name,
    description: tool.description,
    group: 'custom',
    tier: 'basic',
    inputs: tool.inputs,
    run: context => run(tool, context),
  }
}

export async function previewTool(runtime: Runtime, user: UserRow, scopes: Scope[]): Promise<Result> {
  const preview = previewScopes(
    { account: await requireAccount(runtime, user), now: runtime.clock.now().getTime() },
    scopes,
  )
  const intro =
    scopes.length > 0
      ? [note('A sample of your real data. A run can look up more of these kinds, and nothing else.')]
      : []
  return { ...preview, blocks: [...intro, ...preview.blocks] }
}
