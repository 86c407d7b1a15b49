import type { Threshold, Trigger, WatchedMetric } from './triggers.ts'
import { formatTimeOfDay } from './typed-input.ts'

/** From Monday, which is weekday 1. */
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const

export const WATCHED_METRIC_NAMES: Record<WatchedMetric, string> = {
  postPace: 'A post taking off',
  reachChange: 'Reach against earlier weeks',
  engagementChange: 'Engagement against earlier weeks',
  followers: 'Followers',
  followerChange: 'Daily follower change',
  engagementRate: 'Engagement rate',
  likes: "Latest post's likes",
  comments: "Latest post's comments",
  reach: "Latest post's reach",
  saves: "Latest post's saves",
  daysSincePost: 'Days since the last post',
}

function describeThreshold({ metric, op, value }: Threshold): string {
  const amount = value.toLocaleString('en-US')
  const isAbove = op === 'above'
  switch (metric) {
    case 'followers':
      return `When your followers ${isAbove ? 'rise above' : 'fall below'} ${amount}`
    case 'followerChange':
      if (isAbove ? value >= 0 : value < 0)
        return `When you ${isAbove ? 'gain' : 'lose'} more than ${Math.abs(value).toLocaleString('en-US')} followers in a day`
      return `When your daily follower change ${isAbove ? 'rises above' : 'falls below'} ${amount}`
    case 'engagementRate':
      return `When your engagement rate ${isAbove ? 'rises above' : 'falls below'} ${amount}%`
    case 'postPace':
      return `When a new post passes ${amount}× your usual for its age`
    case 'reachChange':
    case 'engagementChange':
      return `When your ${metric === 'reachChange' ? 'reach' : 'engagement'} ${isAbove ? 'rises' : 'falls'} more than ${amount}% against the weeks before`
    case 'daysSincePost':
      return `When your last post is ${isAbove ? 'more' : 'less'} than ${amount} ${value === 1 ? 'day' : 'days'} old`
    default: {
      const what = metric === 'reach' ? `a reach of ${amount}` : `${amount} ${metric}`
      return isAbove ? `When your latest post passes ${what}` : `When a post is short of ${what} after its first day`
    }
  }
}

/** The trigger as a sentence, without its full stop. */
export function describeTrigger(trigger: Trigger): string {
  switch (trigger.type) {
    case 'daily':
      return `Every day at ${formatTimeOfDay(trigger.time)}`
    case 'weekly':
      return `Every ${WEEKDAY_NAMES[trigger.weekday - 1]} at ${formatTimeOfDay(trigger.time)}`
    case 'threshold':
      return describeThreshold(trigger)
    case 'afterPost':
      return '24 hours after each post'
  }
}
