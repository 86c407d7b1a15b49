import type { BriefingFacts } from './facts.ts'
import { followerNews } from './follower-news.ts'
import { postIdeas } from './ideas.ts'
import type { Idea, News, Sayable, SuggestedAction } from './news.ts'
import { isUnsaid } from './news.ts'
import { noteNews } from './note-news.ts'
import { patternNews } from './pattern-news.ts'
import { postNews } from './post-news.ts'
import { isPostingDay } from './posting-plan.ts'
import { questionNews, replyTasks } from './question-news.ts'

export interface BriefingChoice {
  lead: News | undefined
  alsoUrgent: News[]
  /** At most one of these two. */
  idea?: Idea
  task?: SuggestedAction
  isPostingDay: boolean
}

/** The heaviest news that has not been told, and the thing to do that fits the day. */
export function chooseBriefing(facts: BriefingFacts): BriefingChoice {
  function firstUnsaid<Item extends Sayable>(...lists: Iterable<Item | null | undefined>[]): Item | undefined {
    for (const list of lists) for (const item of list) if (item && isUnsaid(item, facts.earlier)) return item
  }

  const found = [followerNews, postNews, noteNews, questionNews, patternNews]
    .flatMap(find => find(facts))
    .sort((a, b) => b.weight - a.weight)
  const [lead, ...others] = found.filter(piece => isUnsaid(piece, facts.earlier))
  const day = { lead, alsoUrgent: others.filter(({ isUrgent }) => isUrgent), isPostingDay: isPostingDay(facts) }
  // A hit or a question that led on an earlier day is still the best thing to build a post on.
  const nextIdea = (): Idea | undefined =>
    firstUnsaid(
      [lead, ...found].map(piece => piece?.idea),
      postIdeas(facts),
    )

  const ownTask = firstUnsaid([lead?.task])
  if (ownTask && (lead!.isUrgent || !day.isPostingDay)) return { ...day, task: ownTask }
  if (day.isPostingDay) return { ...day, idea: nextIdea() }
  if (!lead) return day
  const reply = firstUnsaid(replyTasks(facts))
  return reply ? { ...day, task: reply } : { ...day, idea: nextIdea() }
}
