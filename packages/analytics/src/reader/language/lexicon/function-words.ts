import type { Unit } from '../tokens.ts'
import type { LexiconEntry } from './entry.ts'
import { MEASURED } from './entry.ts'

export const GRAMMAR: LexiconEntry[] = [
  [
    '(?:no )?(?:i )?meant|(?:no )?i mean|no wait|wait no|no sorry|or rather|scratch that|correction|^no$|' +
      '^no(?= just| only| sorry| not| the | in | for | by )|nope|nah',
    { type: 'again' },
  ],
  [
    'not|no|non|never|fail(?:s|ed)? to|without|except(?: for)?|excluding|exclude|excluded|other than|' +
      'with the exception of|apart from|aside from|besides|outside(?: of)?|minus|ignoring|ignore|leaving out|' +
      'leave out|omitting|omit|skip|skipping|lacks?|lacking|neither|rather than|instead of|' +
      '(?:anything|everything|all) but|(?:any|every) day (?:but|except|other than|apart from)|but not|barring|' +
      'net of|(?:filter|filtering|cut) out|(?:drop|ditch|lose|get rid of|strip out|take away|' +
      'leave off)(?= (?:the |my )?(?:reels|photos|carousels|videos)\\b)|' +
      'bar(?= the| reels| photos| carousels| videos)|take out|taking out|remove|removing|' +
      'forget(?: about)?(?= the| my| reels| photos| carousels| videos)|disregard|disregarding|setting aside|' +
      'not counting|not including',
    { type: 'not' },
  ],
  ['what|which|who', { type: 'wh' }],
  [
    'did|was|were|got|gotten|had|has|have (?:i|we)(?! got)|(?<=(?:i|we) )have(?= \\w+ed| gotten)',
    { type: 'verb', isPast: true },
  ],
  ['do|does|is|are|am|get|gets|have|done', { type: 'verb' }],
  ['of|among|amongst', { type: 'of' }],
  [
    'by|as per|in terms of|based on|according to|when it comes to|as far as|(?:for|on|in)(?= (?:likes|comments|saves|shares|views|reach|engagement)\\b)',
    { type: 'by' },
  ],
  [
    'with|use|uses|used|using|featuring|features?|featured|bear|bears|bearing|carry|carries|carrying|carried|' +
      'includes?|including|included|regarding|(?<!(?:what|how) )about|when(?:ever)? (?:i|we)|when posted|' +
      'when the(?= caption)',
    { type: 'with' },
  ],
  ['and', { type: 'and' }],
  ['or|nor', { type: 'or' }],
  ['to', { type: 'to' }],
  ['my|mine|our|ours|her|his|i|we', { type: 'mine' }],
  ['people|accounts|users|viewers|everyone', { type: 'people' }],
  [
    '(?:what|how) about|what of|how (?:is it|does (?:it|that) look)(?= with| by| for)|' +
      'same(?: thing| question| again| cut| filters?| query)?|' +
      '(?<!(?:i|we) )(?:do (?:the same|that|it)|make (?:it|that))|instead|switch to|ditto|change (?:it |that )?to|' +
      'likewise|similarly|this time(?! last| a )|again|repeat(?: that)?',
    { type: 'again' },
  ],
  [
    'only|just|solely|exclusively|alone|(?:limit|limited|limiting|restrict|restricted|restricting|confine|' +
      'confined|narrow|narrowing|(?<!(?:the|that) (?:\\w+ )?)filter|filtered|filtering|focus|focusing|' +
      'sticking)(?: it| that| this)?(?: down)?(?: to| by)?',
    { type: 'only' },
  ],
  ['one', { type: 'one' }],
  ['ones', { type: 'one', isPlural: true }],
  [
    'it|its|(?:that|this)(?: same| particular)? (?:one|post|reel|photo|pic|carousel|video|vid)|' +
      'that(?=$| get| got| have| do$| one)|(?:the )?same (?:post|reel|one)',
    { type: 'that' },
  ],
  ['those|these|(?<=(?:following|followers|audience|live|from|based) )there$|them|they|their', { type: 'those' }],
  [
    '(?:that|the same|same) (?:same )?(?:(day|week|month|quarter|year)|period|time|timeframe|stretch|span)|(?<!^(?:(?:and|ok|okay|so|well) )*)then',
    ([, name]) => ({ type: 'then', unit: name as Unit }),
  ],
  [
    'ever|(?<=^(?:and |what about |how about )?)overall$|(?:of )?all times?|lifetime|in history|' +
      'since (?:i (?:started|began|joined)|the (?:start|beginning)(?! of)|day one)',
    { type: 'ever' },
  ],
  ['each|respectively|separately|individually', { type: 'each' }],
  ['combined|together|collectively', { type: 'combined' }],
  [
    'how (?:(?:do|can|could|should|would) (?:i|we|you)|to)(?! compare| stack| know| see| check| price| charge)|' +
      'what is in(?= my| the)|what (?:does|do) \\w+(?: \\w+)? mean|' +
      '(?:did|have|do) i (?:like|liked|save|saved|comment|commented|reply|replied|view|viewed|watch|watched)|' +
      'rate (?:my|this)|(?:at|by) \\d+(?! ?[ap]m| oclock)|(?:have|has|with|use|using) (?:only|just)(?= #)',
    { type: 'unsure' },
  ],
  [
    'this time(?= last| a )|(?<=(?:the|that) (?:\\w+ )?)filters?|' +
      `(?:range|spread|distribution)(?= of (?:my |our )?${MEASURED})|why|boost|if|unless|will|` +
      'next(?! reel| post| photo| carousel| video)|(?<!(?:post|upload|publish|drop) my )next|tomorrow|predict|' +
      'forecast|expect|goal|target|viral|emojis?|questions|(?<=(?:have|has|with|asks?|contains?) a )question|cta|' +
      'faces?|music|links?|selfies?|organic|organically|boosted|pinned|deleted|archived|old|older|newer|long|' +
      'short|longer|shorter|bad|good(?= for| enough|$)(?<=(?:is|that|it|rate|any) good)|different|' +
      'unique(?! people| accounts| users)|distinct|half|twice|double|above|below|almost|nearly|similar|early|late|' +
      'consecutive|streak|row|funny|favorite|favourite|exclusivity|usage|bundle|package|discount|explain|plan',
    { type: 'unsure' },
  ],
]
