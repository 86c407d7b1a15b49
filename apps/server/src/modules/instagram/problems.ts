import type { ConnectionRow } from '@iaa/db'

type Problem = NonNullable<ConnectionRow['problem']>

const EXPLANATIONS: Record<Problem, string> = {
  expired: 'Your Instagram connection has expired.',
  checkpoint:
    'Meta wants you to confirm something about your account. Log in on instagram.com or facebook.com and follow the steps there first.',
  revoked: "This app's access was removed on Instagram.",
  disconnected: 'You disconnected Instagram.',
  throttled: 'Instagram has asked us to slow down. Syncing will carry on by itself, and there is no need to reconnect.',
  unavailable: "Instagram isn't answering right now. We'll keep trying, and there is no need to reconnect.",
  personal:
    'Instagram says this is now a personal account. Switch it back to a professional one and syncing will carry on.',
  refused: "Instagram turned down our last request. We'll try again within six hours.",
}

export function explainProblem(problem: Problem): string {
  return EXPLANATIONS[problem]
}
