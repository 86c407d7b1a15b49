// Small models ignore formats in many ways. These readers take the words and drop the wrapping.

const LABEL =
  /^[\s>*_#-]*(?:(?:option|caption|version|draft|idea|案|オプション|キャプション) ?#?[1-9a-c](?![\p{L}\p{N}])(?: ?\([^)\n]*\))?[*_]*(?: ?[:：.)–-])?|caption[*_]*:)[*_ ]*/gimu
const NUMBER = /^[*_#]* ?[1-9][.)：:][*_]*(?:\s+|$)/gm
// The prompt's own data echoed back, as far as its end or the first option, and stray markup.
const ECHO = /<data\b[\s\S]*?(?:<\/data>|(?=Option 1)|$)|<\/?[a-z][^<>\n]*>/gi
const RULE = /^ *[-=*_—]{3,} *$/m
const PREAMBLE =
  /^(?:(?:sure|certainly|of course|okay|absolutely)[,.!] ?)?(?:here(?: are|'s| is) .*(?:caption|option|bio|idea|version|draft).*|(?:new |rewritten )?(?:captions|bio):)\n/i
const SIGN_OFF =
  /\n\s*(?:let me know if|feel free to|i hope (?:these|this)|(?:these|this|each|all three) (?:captions?|options?|bio|versions?)\b|\(?note:)[\s\S]*$/i

/** One piece of text, without code fences, emphasis, quotation marks around it or chatter about it. */
export function unwrap(text: string): string {
  const plain = text
    .replaceAll(/^```\w*$/gm, '')
    .replaceAll(/\*\*|^#+ /gm, '')
    .trim()
    .replace(PREAMBLE, '')
    .replace(SIGN_OFF, '')
    .trim()
  return plain.replace(/^["“「]([^"“”「」]*)(?:["”」](?=\s*(?:#|$))|$)/, '$1').trim()
}

function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value]
  if (Array.isArray(value)) return value.map(item => stringsIn(item).join('\n\n'))
  return value && typeof value === 'object' ? Object.values(value).flatMap(stringsIn) : []
}

function fromJson(text: string): string[] | null {
  try {
    return stringsIn(JSON.parse(text))
  } catch {
    return null
  }
}

/** The alternatives in a reply, whether it labelled them, ruled them off, numbered, listed or quoted them, or wrote JSON. */
export function splitOptions(reply: string): string[] {
  const text = unwrap(reply.replaceAll(ECHO, ''))
  const afterEach = (marker: RegExp, atLeast: number): string[] | null => {
    const parts = text.split(marker).slice(1)
    return parts.length >= atLeast ? parts : null
  }
  const listedLines = text
    .split('\n')
    .filter(line => /^(?:[-•] |["“].*["”])/.test(line))
    .map(line => line.replace(/^[-•] /, ''))
  // Numbers come late, since one caption may hold a numbered list of its own.
  const options =
    fromJson(text) ??
    afterEach(LABEL, 1) ??
    (RULE.test(text) ? text.split(RULE) : null) ??
    afterEach(NUMBER, 2) ??
    (listedLines.length > 1 ? listedLines : [text])
  return options
    .map(option => unwrap(option.split(RULE).join('').replaceAll('\\n', '\n')))
    .filter(option => /\p{L}/u.test(option))
}
