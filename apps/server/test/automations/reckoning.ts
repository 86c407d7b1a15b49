import { memoize } from 'es-toolkit'

// An independent count of the runs that one creator should get. It shares no code with the scheduler:
// it watches a wall clock, a quarter of an hour at a time, as a person with a calendar would.

export const TICK = 15 * 60_000
const RUNS_A_MONTH = { free: 50, pro: 100, elite: 500 }

const formatIn = memoize(
  timeZone => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
)
const wallClockIn = memoize(timeZone => memoize(instant => formatIn(timeZone).format(instant)))
const dayBefore = day => new Date(Date.parse(day) - 86_400_000).toISOString().slice(0, 10)
const monthAfter = month => new Date(Date.parse(`${month}-01`) + 32 * 86_400_000).toISOString().slice(0, 7)

export class Reckoning {
  timeZone
  plan
  hasAccess = true
  /** Each has a `name`, a `trigger` and the `plans` that allow it. */
  automations
  period = null
  limitNotices = 0

  constructor({ timeZone, plan, automations }) {
    Object.assign(this, { timeZone, plan })
    this.automations = automations.map(automation => ({ ...automation, isEnabled: true, isOnClock: false, last: null }))
    this.review(true)
  }

  /** After any change: what is allowed stays on the clock, and joins it only while the app shows the account as connected. */
  review(showsConnected) {
    for (const automation of this.automations)
      automation.isOnClock =
        automation.isEnabled && automation.plans.includes(this.plan) && (automation.isOnClock || showsConnected)
  }

  #dayStruckAt(instant, { trigger, last }) {
    const wall = wallClockIn(this.timeZone)
    const today = wall(instant).slice(0, 10)
    const seenBefore = [1, 2, 3, 4]
      .map(ticks => wall(instant - ticks * TICK))
      .sort()
      .at(-1)
    const servedDays = !last
      ? []
      : last.timeZone === this.timeZone
        ? [last.day]
        : [last.day, wall(last.at).slice(0, 10)]
    return [today, dayBefore(today)].find(
      day =>
        seenBefore < `${day} ${trigger.time}` &&
        `${day} ${trigger.time}` <= wall(instant) &&
        (trigger.type === 'daily' || (new Date(day).getUTCDay() || 7) === trigger.weekday) &&
        servedDays.every(served => day > served),
    )
  }

  #periodAt(now) {
    if (this.period && now < this.period.endsAt) return this.period
    const wall = wallClockIn(this.timeZone)
    const month = [wall(now).slice(0, 7), this.period ? monthAfter(this.period.month) : ''].sort().at(-1)
    let endsAt = now
    while (wall(endsAt).slice(0, 7) <= month) endsAt += TICK
    return (this.period = { month, endsAt, used: 0, explainedLimit: 0 })
  }

  #outcomeAt(now) {
    if (!this.hasAccess) return 'connection'
    const period = this.#periodAt(now)
    const limit = RUNS_A_MONTH[this.plan]
    if (period.used < limit) {
      period.used++
      return 'done'
    }
    this.limitNotices += limit > period.explainedLimit ? 1 : 0
    period.explainedLimit = Math.max(limit, period.explainedLimit)
    return 'quota'
  }

  spend(runs, now) {
    this.#periodAt(now).used += runs
  }

  /** What a scheduler that last looked at `from` must do when it looks at `to`. */
  runsBetween(from, to) {
    return this.automations
      .filter(({ isOnClock }) => isOnClock)
      .flatMap(automation => {
        for (let at = to; at > from; at -= TICK) {
          const day = this.#dayStruckAt(at, automation)
          if (day) {
            Object.assign(automation, { last: { at, day, timeZone: this.timeZone }, isOnClock: this.hasAccess })
            return [{ name: automation.name, dueAt: new Date(at).toISOString(), outcome: this.#outcomeAt(to) }]
          }
        }
        return []
      })
  }
}
