import type { Measure } from '@iaa/contracts'

// Scripts that write no spaces or attach particles match anywhere; the others match whole words.
const LETTER = '[\\p{Script=Latin}\\p{Script=Cyrillic}]'

/** A pattern for any of the space-separated words. `*` stands for an ending, and `_` for a space. */
function anyOf(words: string): RegExp {
  const choices = words
    .trim()
    .split(/\s+/)
    .map(word => word.replaceAll('*', `${LETTER}*`).replaceAll('_', '[ -]'))
  const [spaced, unspaced] = [true, false].map(isSpaced =>
    choices.filter(word => new RegExp(`^${LETTER}`, 'u').test(word) === isSpaced),
  )
  return new RegExp([`(?<!${LETTER})(?:${spaced!.join('|')})(?!${LETTER})`, ...unspaced!].join('|'), 'giu')
}

/** Longer phrases come first, since the first of two words that start together wins. */
export const MEASURE_WORDS: [Measure, RegExp][] = [
  [
    'engagementRate',
    anyOf(
      'engagement_rate* tasa_de_(?:interacción|engagement) taxa_de_engajamento taux_d.engagement engagementrate エンゲージメント率 互动率 참여율',
    ),
  ],
  [
    'engagement',
    anyOf(
      'likes_(?:and|plus|\\+)_comments engagement* interactions? interacci* engajamento interações interaktion* interazion* etkileşim* вовлеч* エンゲージメント 互动 تفاعل',
    ),
  ],
  [
    'likes',
    anyOf(
      'likes liked me_gusta curtidas? j.aime gefällt_mir mi_piace beğeni* suka лайк* いいね 赞 讚 좋아요 إعجاب लाइक',
    ),
  ],
  [
    'comments',
    anyOf(
      'comments? commented comentarios? comentários? commentaires? kommentar* commenti yorum* komentar комментар* コメント 评论 留言 댓글 تعليق कमेंट',
    ),
  ],
  [
    'saves',
    anyOf(
      'saves saved guardados? salvamentos? enregistrements? gespeichert speicherungen salvataggi сохранен* 保存 收藏 저장 حفظ',
    ),
  ],
  [
    'shares',
    anyOf('shares shared compartid* compartilhamentos? partages? geteilt condivisioni репост* シェア 分享 공유 مشارك'),
  ],
  [
    'views',
    anyOf(
      'views viewed plays impressions vistas reproducciones visualiza* vues aufruf* visualizzazioni izlenme* tayangan просмотр* 再生 播放 조회 مشاهد व्यू',
    ),
  ],
  [
    'reach',
    anyOf(
      'reach reached reaches alcance alcanz* portée reichweite copertura erişim* jangkauan охват* リーチ 覆盖 도달 وصول',
    ),
  ],
  [
    'followers',
    anyOf(
      'followers? unfollows follows fans audience community women men seguidor* audiencia abonnés? abonnent* followern takipçi* pengikut подписчик* フォロワー 粉丝 粉絲 팔로워 متابع फ़ॉलोअर फॉलोअर',
    ),
  ],
  ['following', anyOf('you_follow following')],
  [
    'posts',
    anyOf(
      'posts? posted reels? carousels? photos? videos? publicaci* publicações publications? beiträge* gönderi* postingan публикац* пост* 投稿 帖子 게시물 منشور पोस्ट',
    ),
  ],
]

/** What follows is a suggestion or a goal. */
export const ADVICE_WORDS = anyOf(`
  try trying aim aiming goals? targets? targeting should could can would might consider recommend* suggest* ideal* challenge milestone towards? let.s
  if once_you when_you until next_(?:step|week|month) first(?=.$) at_least on_track need_to want_to shoot_for push_for go_for here_are
  intenta* prueba objetivo meta deberías podrías tente essay* visez vise objectif devri* versuch* ziel sollte* prova obiettivo hedef* coba попробу* цель حاول هدف लक्ष्य 建议 目标 尝试
`)

/** A sentence that opens with one of these is an instruction. */
export const OPENS_WITH_ADVICE =
  /^\W*(?:\d+\W+)?(?:(?:then|also|and|so|now|always|just),? )?(?:post(?! \d+\W*[:(])|share|use|add|make|create|reply|respond|answer|leave|keep|publish|spend|pin|test|film|record|write|pick|choose|ask|run|do|limit|include|schedule|plan|start|stick|increase|reduce|cut|grow|raise|lift|boost|set|offer|give|tag|engage|comment|follow|repeat|turn|mix|batch|celebrate|collaborate|partner|put|hook|lean|focus|publica|usa|responde|publique|responda|publiez|poste)\b/i

/** A suggestion can also be marked after its number, as it is in languages that put the verb last. */
export const ENDS_WITH_ADVICE =
  /ましょう|目指|目標|おすすめ|ください|보세요|목표|\bwould be\b|\bis an? (?:\w+ )?(?:goal|target|milestone)\b/u

/** The number is about other people's accounts. */
export const ABOUT_OTHERS = /\b(?:creators?|accounts?|influencers?|peers|brands) (?:with|who have|that have)\b/i

/** What follows is stated as true of the account. */
export const CLAIM_WORDS = anyOf(`
  got gets? getting had ha(?:s|ve) having you.ve you.re was were your currently current now already so_far from average[sd]? averaging typical* median
  receiv* earn(?:s|ed) drew draws pulled pulls gained lost grew dropped fell rose reached reaches posted published made generated brought achieved you_post you_follow since because
  tienes tu tus tuvo obtuvo actual* seu sua teve votre vos ton tes dein* hast hatte tuo tuoi ваш* твой
`)

export const AGGREGATE_WORDS = anyOf(
  'averag* avg typical* median mean usual* total* overall normal* others? promedio media média moyenne durchschnitt* средн* 平均 평균 متوسط',
)

/** With one of these in the clause, a figure is not simply the post's or the account's own total. */
export const NARROWING_WORDS = anyOf(
  'more fewer less than per last past since during each every between aged? who new from of_them in(?!_total) on_(?:reels|carousels|photos|videos) up down gain* lost los[es]* gr[eo]w* add* drop* net when after before by extra ago',
)

/** What may stand between a number and its measure, as in "16 recent reels" or "36件のコメント". */
export const LABEL_GAP =
  /^[\s*_+]*(?:(?:new|more|fewer|less|total|extra|additional|unique|average|typical|recent|latest|other|stored|loyal|engaged|amazing|people|accounts|times|of|your|the|de|di|von|nuev[oa]s|novos|nouveaux|neue)\s){0,2}\p{Lo}{0,2}$/iu

/** A title that evidence gives to one post, by which a reply can then name it. */
export const POST_TITLE =
  /(?<!(?:second|third|next|nd|rd|th)[ -])\b(?:(?:most|least)[ -](?:liked|commented|saved|shared|viewed)|latest) (?:post|reel|carousel|photo|video)\b/gi

export const HEDGE_BEFORE =
  /(?:about|around|roughly|approximately|nearly|almost|close to|over|more than|under|some|[~≈約]|unos|casi|más de|cerca de|environ|etwa|rund|circa)\W*$/i
/** What marks a number as a rise or a fall: a word before it or its own sign, else a word after it. */
export const DIRECTION_CUES = {
  up: {
    before: /(?:\b(?:gained|added|grew|grown|rose|up)(?: by)?(?: about| around)?[\s*]+|\+)$/i,
    after: /^[\s*]*(?:above|higher|more)\b/i,
  },
  down: {
    before: /(?:\b(?:lost|dropped|fell|fallen|down)(?: by)?(?: about| around)?[\s*]+|[−-])$/i,
    after: /^[\s*]*(?:below|lower|fewer|less)\b/i,
  },
}

export const FEE_WORDS = anyOf(
  'charge rates? fees? (?:is|are|be)_worth price pricing quote earn* sponsor* per_(?:post|reel|story) tarifa cobra*',
)

/** Words that tell figures of one measure apart. A claim about one member of a set is not backed by a figure about another. */
export const QUALIFIER_SETS: RegExp[][] = [
  [/\breels?\b/i, /\bcarousels?\b/i, /\b(?:photos?|images?)\b/i],
  [/\btotal\b/i, /\b(?:averages?|typical(?:ly)?|median)\b/i],
  [/\b(?:women|females?)\b/i, /\b(?:men|males?)\b/i],
  'mon tues wednes thurs fri satur sun'.split(' ').map(day => new RegExp(`\\b${day}days?\\b`, 'i')),
]

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|ust|tember|ober|ember|[ety])?\\.?'

/** Numbers that are no measurement: links, tags, dates, clock times, age bands, ordinals and list markers. */
export const NOT_A_FIGURE = new RegExp(
  [
    'https?://\\S+|[#@][\\p{L}\\p{N}_]+|\\b[a-z]+\\d[a-z\\d]*',
    `\\b${MONTH} \\d{1,2}(?![.,]?\\d|[%k])(?:, \\d{4})?|\\b(?:in|of|since|for|${MONTH}) 20[1-4]\\d\\b(?![.,]\\d| (?:likes|comments|saves|shares|views|followers))|\\b\\d{1,2} ${MONTH}(?![a-z])(?: \\d{4})?`,
    '\\d{4}-\\d\\d-\\d\\d|\\d{1,2}/\\d{1,2}(?:/\\d{2,4})?|\\d+[年月日時]',
    '(?:\\b\\d{1,2}(?::\\d\\d)?\\s?(?:[–-]|to|and)\\s?)?\\b\\d{1,2}(?::\\d\\d)?\\s?[ap]\\.?m\\b|\\b\\d{1,2}[:h]\\d\\d',
    '\\b(?:13|18|25|35|45|55)\\s?(?:[–-]|to|and)\\s?(?:17|24|34|44|54|64)\\b(?!%)|\\b65\\+',
    '\\b\\d+(?:st|nd|rd|th)\\b|\\b(?:top|last|past|latest|no\\.|step|slide|day|week|option|idea|tip) \\d{1,2}\\b(?![.,]\\d)|^\\W*\\d{1,2}[.)]\\s|\\bone\\b(?! (?:hundred|thousand|million|comment|follower))',
  ].join('|'),
  'giu',
)

/** What follows the number shows that it counts something other than the account's results. */
export const NEUTRAL_UNIT =
  /^[\s-]?(?:[°秒分円]|(?:(?:sec|second|min|minute|[hg]|hr|hour|day|week|month|year|gram|kg|ml|cup|degree|calorie|km|mile|px|p|fps|word|character|slide|hashtag|idea|hook|tip|step|way|thing|option|line|part|time)s?|off|discount)\b(?! (?:on|in) average)|日間)/i
