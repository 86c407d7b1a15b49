import { describe, expect, it } from 'vitest'

import { ReasoningFilter, ReasoningHabit } from './reasoning.ts'
import { WrittenCallFilter } from './written-calls.ts'

const PIECE_SIZES = [1, 2, 3, 7, 1000]
const piecesOf = (text, size) => text.match(new RegExp(`.{1,${size}}`, 'gs'))

describe('reasoning', () => {
  function read(text, { size = 3, habit = new ReasoningHabit(false), isCut = false } = {}) {
    const filter = new ReasoningFilter(habit)
    const streamed = piecesOf(text, size).map(piece => filter.push(piece))
    return streamed.join('') + filter.end(isCut)
  }

  it.each([
    '<think>Hmm.</think>\n\nPost more.',
    'Hmm, 3 < 4.\n</think>\nPost more.',
    '<THINKING>Hmm.</THINKING>Post more.',
    '[THINK]Hmm.[/THINK]Post more.',
    '<|channel>thought\nHmm.<channel|>Post more.',
    '<|channel|>analysis<|message|>Hmm.<|end|><|start|>assistant<|channel|>final<|message|>Post more.',
    '<think>Hmm.</think>Post <think>Or?</think>more.',
    'Post more.<think>And then',
  ])('leaves only the answer of %j, however it is split', text => {
    for (const size of PIECE_SIZES) expect(read(text, { size })).toBe('Post more.')
  })

  it.each(['I <3 [this](p1.likes), I think', 'İstanbul <thin', 'a [think piece]'])('leaves %j alone', text => {
    for (const size of PIECE_SIZES) expect(read(text, { size })).toBe(text)
  })

  it('fails a reply whose shown text turns out to be reasoning, and holds back the next', () => {
    const habit = new ReasoningHabit(true)
    expect(() => read('Hmm, let me see.</think>Post more.', { habit })).toThrow('no answer')
    expect(read('Hmm, let me see.</think>Post more.', { habit })).toBe('Post more.')
    expect(read('Hmm, and on and on', { habit, isCut: true })).toBe('')
  })

  it('streams again once the model has stopped doing so', () => {
    const habit = new ReasoningHabit(false)
    read('Hmm.</think>Yes.', { habit })
    expect(new ReasoningFilter(habit).push('Post')).toBe('')
    for (let replies = 0; replies < 20; replies++) expect(read('Yes.', { habit })).toBe('Yes.')
    expect(new ReasoningFilter(habit).push('Post')).toBe('Post')
  })
})

describe('tool calls written as text', () => {
  function read(text, size, toolNames = ['look_up']) {
    const filter = new WrittenCallFilter(toolNames)
    const streamed = piecesOf(text, size).map(piece => filter.push(piece))
    const { text: rest, calls } = filter.end(() => '')
    return { text: streamed.join('') + rest, calls }
  }

  it.each([
    '{"name": "look_up", "arguments": {"top": 3}}',
    '{\n  "name": "look_up",\n  "parameters": {"top": 3}\n}',
    '```json\n{"name": "look_up", "arguments": "{\\"top\\":3}"}\n```',
    '{"type": "function", "function": {"name": "look_up", "arguments": {"top": 3}}}',
    '<tool_call>\n{"name": "look_up", "arguments": {"top": 3}}\n</tool_call> Done, it is 99.',
    '<tool_call><function=look_up><parameter=top>\n3\n</parameter></function></tool_call>',
    '<function_calls><invoke name="look_up"><parameter name="top">3</parameter></invoke></function_calls>',
    '<function=look_up>{"top": 3}</function>',
    '[TOOL_CALLS]look_up[ARGS]{"top": 3}',
    '[{"name": "look_up", "arguments": {"top": 3}}]',
    'look_up({"top": 3})',
  ])('makes a call of %j, however it is split', call => {
    for (const size of PIECE_SIZES)
      expect(read(`One moment. ${call}`, size)).toEqual({
        text: 'One moment. ',
        calls: [{ toolName: 'look_up', input: '{"top":3}' }],
      })
  })

  it.each([
    '{"name": "look_up", "arguments": {"top": 3',
    "{'name': 'look_up', 'arguments': {'top': 3}}",
    '<|tool_call>call:look_up{top:3}<tool_call|>',
    '```tool_code\nprint(look_up(top=3))\n```',
  ])('hides %j, which cannot be read, and passes it on for the model to mend', call => {
    expect(read(call, 3)).toMatchObject({ text: '', calls: [{ toolName: 'look_up' }] })
  })

  it.each([
    'Copy this:\n```\nNew mugs {today}\n```\nGood luck!',
    'As JSON: {"name": "Ana", "likes": 3}',
    'Your [50.5k](p3.reach) reach <3',
  ])('leaves %j alone', text => {
    for (const size of PIECE_SIZES) expect(read(text, size)).toEqual({ text, calls: [] })
  })

  it('does not hold up a fenced caption', () => {
    expect(new WrittenCallFilter(['look_up']).push('```\nNew mugs')).toBe('```\nNew mugs')
  })

  it('fails a reply that is a call to nothing', () => {
    expect(() => read('<tool_call>search the web', 3, [])).toThrow('no answer')
  })
})
