import { maxBy } from 'es-toolkit'

import type { BriefingFacts } from './facts.ts'
import { followerNews } from './follower-news.ts'
import { postIdeas, replyTasks } from './ideas.ts'
import type { Action, Idea, News, Sayable } from './news.ts'
import { isUnsaid } from './news.ts'
import { noteNews } from './note-news.ts'
import { patternNews, questionNews } from './other-news.ts'
import { postNews } from './post-news.ts'
import { isPostingDay } from './posting-plan.ts'

export interface BriefingChoice {
  lead: News | undefined
  /** At most one of these two. */
  idea?: Idea
  task?: Action
  isPostingDay: boolean
}

/** The heaviest news that has not been told, and the thing to do that fits the day. */
export function chooseBriefing(facts: BriefingFacts): BriefingChoice {
  function firstUnsaid<Item extends Sayable>(...lists: Iterable<Item | null | undefined>[]): Item | undefined {
    for (const list of lists) for (const item of list) if (item && isUnsaid(item, facts.earlier)) return item
  }

  const news = [followerNews, postNews, noteNews, questionNews, patternNews]
    .flatMap(find => find(facts))
    .filter(piece => isUnsaid(piece, facts.earlier))
  const lead = maxBy(news, ({ weight }) => weight)
  const day = { lead, isPostingDay: isPostingDay(facts) }

  const urgent = firstUnsaid([lead, ...news].map(piece => (piece?.isUrgent ? piece.task : null)))
  if (urgent) return { ...day, task: urgent }
  // A question that led on an earlier day is still the best thing to answer in a post.
  const nextIdea = (): Idea | undefined =>
    firstUnsaid(
      [lead?.idea],
      questionNews(facts).map(({ idea }) => idea),
      postIdeas(facts),
    )
  if (day.isPostingDay) return { ...day, idea: nextIdea() }
  if (!lead) return day
  const task = firstUnsaid([lead.task], lead.idea && isUnsaid(lead.idea, facts.earlier) ? [] : replyTasks(facts))
  return task ? { ...day, task } : { ...day, idea: nextIdea() }
}
