import type { Numeral } from './numerals.ts'
import { findNumerals } from './numerals.ts'

// This only picks sentences to send back. The model then says whether a number is a claim or its own suggestion.

const SPACED = String.raw`[\p{Script=Latin}\p{Script=Cyrillic}]`

/** What Instagram calls its counts. `*` stands for an ending, and `_` for a space. */
const COUNT_NAMES = `
  followers? follows unfollows audience likes comments saves shares views plays impressions reach* engagement*
  seguidor* audiencia me_gusta curtidas comentarios comentários guardados salvamentos compartid* compartilhamentos
  vistas reproducciones visualiza* alcance alcanz* interacci* interações engajamento abonnés j.aime commentaires
  enregistrements partages vues portée followern abonnent* gefällt_mir kommentare* aufrufe* reichweite interaktion*
  mi_piace commenti salvataggi condivisioni visualizzazioni copertura takipçi* beğeni* yorum* izlenme* erişim*
  etkileşim* pengikut suka komentar tayangan jangkauan подписчик* лайк* комментар* сохранен* репост* просмотр* охват*
  вовлеч* フォロワー いいね コメント 保存 シェア 再生 リーチ エンゲージメント 粉丝 粉絲 赞 讚 评论 留言 收藏 分享 播放 覆盖 互动
  팔로워 좋아요 댓글 저장 공유 조회 도달 متابع إعجاب تعليق مشاهد وصول تفاعل फ़ॉलोअर फॉलोअर लाइक कमेंट व्यू`
  .trim()
  .split(/\s+/)
  .map(name => name.replace('*', `${SPACED}{0,8}`).replace('_', ' '))
  .join('|')

const COUNT_NAME = `(?<!${SPACED})(?:${COUNT_NAMES})(?!${SPACED})`
const NAMES_A_COUNT = new RegExp(COUNT_NAME, 'iu')
// In "Episode 14 reached more", the word is a verb and the number a name.
const COUNT_FOLLOWS = new RegExp(String.raw`^[\s*+]*\p{Lo}{0,2}(?!reach(?:e[ds]|ing))${COUNT_NAME}`, 'iu')
const COUNT_PRECEDES = new RegExp(String.raw`${COUNT_NAME}(?:\**[:：][\s*]*|(?<=\p{Lo})\p{Lo}{0,2})$`, 'iu')
/** A date, a time or a length, which in Japanese and Chinese can touch a count's name. */
const TIME_UNIT = /^(?:[:/年月日時週枚秒分°]|-\d\d-)/
/** "Per 1,000 reached" is a unit. */
const PER = /(?:\bp(?:er|or|ro|our)|\/)\s*$/i
const NEARBY = 30

/** Too large to be a quantity in a recipe or a plan, whatever the language. */
const ALWAYS_A_COUNT = 10_000
const SELDOM_ANYTHING_ELSE = 100

function looksLikeCount(text: string, numeral: Numeral, namesACount: boolean): boolean {
  const { start, end, unit, values } = numeral
  const after = text.slice(end, end + NEARBY)
  if (unit === 'money' || TIME_UNIT.test(after)) return false
  if (unit) return namesACount
  if (values[0]!.value === 1000 && PER.test(text.slice(Math.max(0, start - NEARBY), start))) return false
  if (COUNT_FOLLOWS.test(after) || COUNT_PRECEDES.test(text.slice(Math.max(0, start - NEARBY), start))) return true
  const { value } = values[0]!
  const isYearOrWindow = /^(?:20[1-4]\d|180|365)$/.test(text.slice(start, end))
  const standsAlone = /^[\s*]*$/.test(text.slice(0, start) + after)
  return !isYearOrWindow && (value >= ALWAYS_A_COUNT || (namesACount && (standsAlone || value >= SELDOM_ANYTHING_ELSE)))
}

/**
 * Whether a sentence seems to state one of the account's counts. Its linked and marked numbers have been taken out.
 * A table's cell is read with its column's heading and its row's first cell.
 */
export function hasUntiedClaim(sentence: string, tableHeading: string, given: Set<number>): boolean {
  function claims(text: string, context: string): boolean {
    const namesACount = NAMES_A_COUNT.test(context)
    return findNumerals(text).some(
      numeral => !numeral.values.some(({ value }) => given.has(value)) && looksLikeCount(text, numeral, namesACount),
    )
  }
  const words = sentence.replaceAll(/https?:\/\/\S+/g, '')
  if (!tableHeading) return claims(words, words)
  const [cells, headings] = [words.split('|'), tableHeading.split('|')]
  return cells.some((cell, column) => claims(cell, `${headings[column] ?? ''} ${cells[1]?.slice(0, 100)} ${cell}`))
}

/** The numbers in what the creator said, which a reply may repeat as it likes. */
export function numbersIn(texts: string[]): Set<number> {
  return new Set(texts.flatMap(findNumerals).flatMap(({ values }) => values.map(({ value }) => value)))
}
