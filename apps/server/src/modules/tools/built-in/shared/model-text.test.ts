import { expect, it } from 'vitest'

import { splitOptions } from './model-text.ts'

it.each([
  ['labels', 'Option 1:\nfirst one\n\nOption 2:\nsecond one\n\nOption 3: third one'],
  [
    'bold labels and chatter',
    'Sure! Here are three captions:\n\n**Caption 1 (hook):** "first one"\n\n**Caption 2:** "second one"\n\n### Caption 3\nthird one\n\nLet me know if you want more!',
  ],
  ['quotation marks left open', 'Option 1: "first one\nOption 2: "second one\nOption 3: "third one'],
  ['rules', 'first one\n---\nsecond one\n---\nthird one'],
  ['numbers', '1. “first one”\n2) 「second one」\n3. third one'],
  ['quoted lines', '"first one"\n"second one"\n"third one"'],
  ['bullets', '- first one\n- second one\n- third one'],
  [
    'an echo of the prompt',
    '<data name="quoted">\nmy style: "brief"\n</data>\n<data name="quoted">\nOption 1:\n<span>first one\\n</span>\nOption 2: second one\nOption 3: third one',
  ],
  ['fenced JSON', '```json\n{"captions": [{"text": "first one"}, {"text": "second one"}, {"text": "third one"}]}\n```'],
])('reads options set out with %s', (_, reply) => {
  expect(splitOptions(reply)).toEqual(['first one', 'second one', 'third one'])
})

it("keeps a caption's own paragraphs, list and hashtags", () => {
  const caption = 'three rules:\n\n1. wedge\n2. centre\n\n#pottery'
  expect(splitOptions(`Option 1: ${caption}\n\nOption 2: another`)).toEqual([caption, 'another'])
})
