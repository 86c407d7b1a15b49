import type { Account, PostLabels } from '@iaa/analytics'
import { declaresSponsor, subjectsFromCaptions } from '@iaa/analytics'

/** What is stored about a post's labels. A correction holds only the keys that the creator set. */
export interface LabelSources {
  /** Null until a model has read the post. */
  byModel: Partial<PostLabels> | null
  byCreator: Partial<PostLabels> | null
}

/**
 * Completes an account that has just been prepared: the creator's word, else the model's, else what the caption shows.
 * Subjects from captions give way altogether once a model has named any, since two lists cannot be compared.
 */
export function applyLabels(account: Account, sources: Map<string, LabelSources>): void {
  const hasModelSubjects = sources.values().some(({ byModel }) => byModel?.subject)
  const subjects = hasModelSubjects ? [] : subjectsFromCaptions(account.posts)
  account.posts.forEach((post, index) => {
    const { byModel, byCreator } = sources.get(post.id)!
    post.labels = {
      subject: byModel?.subject ?? subjects[index] ?? null,
      hook: byModel?.hook ?? null,
      isSponsored: Boolean(byModel?.isSponsored) || declaresSponsor(post),
      ...byCreator,
    }
  })
}
