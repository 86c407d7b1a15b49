import { planIdSchema, PLANS } from '@iaa/contracts'

import { SetupProblem } from '../config/settings.ts'
import { grantPlan } from '../modules/billing/index.ts'
import { findUsersNamed } from '../modules/users/index.ts'
import type { OperatorCommand } from './command.ts'

export const setPlan: OperatorCommand = {
  usage: 'set-plan <email-or-id> <plan>',
  description: 'give a user pro or elite until further notice; free takes it back',
  async run(runtime, name, planName) {
    const plan = planIdSchema.safeParse(planName.trim().toLowerCase()).data
    if (!plan) throw new SetupProblem(`"${planName}" is not a plan. Use one of: ${planIdSchema.options.join(', ')}.`)
    const [user, ...others] = await findUsersNamed(runtime, name)
    if (!user) throw new SetupProblem(`No user is known as "${name}". They must sign in once first.`)
    if (others.length > 0)
      throw new SetupProblem(
        `Several users have that address. Name one by id: ${[user, ...others].map(({ id }) => id).join(', ')}.`,
      )

    const granted = await grantPlan(runtime, user.id, plan)
    return `${user.email} is on ${PLANS[granted.plan].name}${granted.plan === plan ? '' : ', because a purchase of theirs is higher'}.`
  },
}
