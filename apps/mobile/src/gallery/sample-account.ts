import type { ConnectedAccount } from '@iaa/contracts'

export const SAMPLE_ACCOUNT: ConnectedAccount = {
  username: 'slowkiln.studio',
  followers: 48_210,
  status: 'active',
  problem: null,
  firstSyncStage: null,
  isSyncing: false,
  lastSyncAt: '2027-01-20T15:00:00Z',
  lastSyncOn: 'Jan 20, 3:00 PM',
  postCount: 214,
  hasWholeHistory: true,
  hasInsightsPermission: true,
  purgesOn: null,
  purgesOnIfReplaced: 'Feb 19, 2027',
  isPersonal: false,
  isSnapshot: false,
}
