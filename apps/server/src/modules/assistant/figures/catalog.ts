import type { Metric, Post } from '@iaa/analytics'
import { excerptOf, figure, formatDay, postFigure, timesTypical, typicalOf } from '@iaa/analytics'
import type { Block, Figure } from '@iaa/contracts'
import { FORMAT_NAMES } from '@iaa/contracts'
import { range } from 'es-toolkit'

import type { ScopedAccount } from '../scoped-account.ts'
import { computeFormula } from './formula.ts'

const NEIGHBOURS = 10

/** Gives an id to everything that a model is shown, and finds it again when the model cites the id. */
export class FigureCatalog {
  readonly #scoped: ScopedAccount
  readonly #figures: Map<string, Figure>
  readonly #charts: Map<string, Block>

  /** `base` holds the view's figures, which many replies share. */
  constructor(scoped: ScopedAccount, base?: FigureCatalog) {
    this.#scoped = scoped
    this.#figures = new Map(base ? base.#figures : [])
    this.#charts = new Map(base ? base.#charts : [])
  }

  name(id: string, named: Figure): void {
    this.#figures.set(id, named)
  }

  /** Returns the figure as the model is to write it. */
  cite(cited: Figure, shown = cited.display): string {
    const id = `f${this.#figures.size + 1}`
    this.name(id, cited)
    return `[${shown}](${id})`
  }

  /** The figures that were shown around one, whose ids are easy to mistake for its own. */
  neighboursOf(id: string): Figure[] {
    const number = Number(id.slice(1))
    return range(number - NEIGHBOURS, number + NEIGHBOURS + 1).flatMap(other => this.#figures.get(`f${other}`) ?? [])
  }

  addChart(chart: Block): string {
    const id = `c${this.#charts.size + 1}`
    this.#charts.set(id, chart)
    return id
  }

  chart(id: string): Block | undefined {
    return this.#charts.get(id)
  }

  /** "p1" is the newest post. */
  post(id: string): Post | undefined {
    return this.#scoped.visiblePosts[Number(/^p(\d+)$/.exec(id)?.[1]) - 1]
  }

  shortIdOf(postId: string): string | undefined {
    const index = this.#scoped.visiblePosts.findIndex(post => post.id === postId)
    return index < 0 ? undefined : `p${index + 1}`
  }

  /** An id, or arithmetic over ids. */
  find(reference: string): Figure | undefined {
    return this.#findById(reference) ?? computeFormula(reference, id => this.#findById(id))
  }

  #findById(id: string): Figure | undefined {
    const [, postId = '', metric] = /^(p\d+)\.(\w+)$/.exec(id) ?? []
    const post = this.post(postId)
    if (!post) return this.#figures.get(id)
    const { account, metrics } = this.#scoped
    const basis = `“${excerptOf(post)}” · ${FORMAT_NAMES[post.mediaType]} · ${formatDay(post.day)}`
    if (metrics.includes(metric as Metric)) return postFigure(post, metric as Metric, account, { basis }) ?? undefined
    const times = metric === 'vsTypical' ? timesTypical(account, post, 'engagement') : null
    if (times === null) return undefined
    const label = `Likes + comments ÷ the median of ${typicalOf(account, 'engagement', post)!.basis}`
    return figure(label, 'ratio', times, { basis, postId: post.id })
  }
}
