import { expect, it } from 'vitest'

import {
  customToolSchema,
  findReferenced,
  replaceReferences,
  strayReferences,
  toInputDrafts,
  toToolFields,
} from './custom-tools.ts'
import { TOOL_TEMPLATES } from './tool-templates.ts'

const draft = { name: 'Hooks', instructions: 'Write some hooks.', scopes: [] }
const problems = change =>
  customToolSchema.safeParse({ ...draft, ...change }).error?.issues.map(({ path }) => path.join('.'))
const fieldsOf = inputs => toToolFields(customToolSchema.parse({ ...draft, inputs }).inputs)

it.each(Object.values(TOOL_TEMPLATES))('the template $name is valid and refers to exactly its inputs', template => {
  const { instructions, inputs } = customToolSchema.parse(template)
  expect(strayReferences(instructions, inputs)).toEqual([])
  expect(strayReferences(instructions, [])).toEqual(
    inputs.map(({ label }) => `{${label}}`).toSorted((a, b) => instructions.indexOf(a) - instructions.indexOf(b)),
  )
})

it('reports every problem at once, each at its field', () => {
  expect(
    problems({
      name: ' ',
      instructions: 'short',
      inputs: [
        { label: 'Post', type: 'post' },
        { label: ' post ', type: 'choice', choices: ['a', 'A'] },
      ],
    }).toSorted(),
  ).toEqual(['inputs.0.type', 'inputs.1.choices', 'inputs.1.label', 'instructions', 'name'])
  expect(problems({ inputs: ['a', 'b', 'c', 'd'].map(label => ({ label, type: 'text' })) })).toEqual(['inputs'])
})

it('takes choices one a line, or on one line with commas', () => {
  const choicesOf = choices =>
    fieldsOf([{ label: 'Tone', type: 'choice', choices }])[0].choices.map(({ label }) => label)
  expect(choicesOf(['Warm, dry ,', ''])).toEqual(['Warm', 'dry'])
  expect(choicesOf([' Yes, please', '', 'No', 'no'])).toEqual(['Yes, please', 'No'])
})

it('gives every input its own key, which survives a new label', () => {
  expect(fieldsOf(['Day 1', 'Day 2', '🙂'].map(label => ({ label, type: 'text' }))).map(({ key }) => key)).toEqual([
    'day',
    'day_2',
    'input',
  ])
  const [saved] = toInputDrafts(fieldsOf([{ label: '今日の話題', type: 'text' }]))
  expect(fieldsOf([{ ...saved, label: 'Topic' }])).toMatchObject([{ key: '今日の話題', label: 'Topic' }])
})

it('fills references once, so that a value is never read as another reference', () => {
  const inputs = [
    { label: 'Topic', value: '{Tone} $&' },
    { label: 'Tone', value: 'dry' },
  ]
  expect(replaceReferences('{ topic } / {{Tone}} / {name}', name => findReferenced(inputs, name)?.value)).toBe(
    '{Tone} $& / dry / {name}',
  )
})
