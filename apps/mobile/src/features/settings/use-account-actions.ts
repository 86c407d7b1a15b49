import { useMutation } from '@tanstack/react-query'

import { deleteAccount, exportData, exportPosts } from '@/api'
import { askToConfirm, showToast } from '@/components'
import { endSession } from '@/lib/session'
import { leaveSession } from '@/lib/sign-out'
import { saveFile } from '@/services/file-saver'

export interface AccountAction {
  isBusy: boolean
  onPress: () => void
}

const EXPORTS = {
  data: { name: 'my-data.json', mimeType: 'application/json', download: exportData },
  posts: { name: 'my-posts.csv', mimeType: 'text/csv', download: exportPosts },
}

function useAction(work: () => Promise<void>, question?: Parameters<typeof askToConfirm>[0]): AccountAction {
  const { isPending, mutate } = useMutation({ mutationFn: work })
  async function start(): Promise<void> {
    if (!question || (await askToConfirm(question))) mutate()
  }
  return { isBusy: isPending, onPress: () => void start() }
}

export function useExport(kind: keyof typeof EXPORTS): AccountAction {
  const { name, mimeType, download } = EXPORTS[kind]
  return useAction(async () => {
    // As bytes, since reading it as text would drop the CSV's byte order mark.
    const { data } = await download({ parseAs: 'arrayBuffer', throwOnError: true })
    await saveFile(name, mimeType, data as unknown as ArrayBuffer)
  })
}

export function useSignOut(): AccountAction {
  return useAction(leaveSession, {
    title: 'Sign out?',
    message: 'What is saved on this device for offline reading will be removed. Your automations keep running.',
    confirmLabel: 'Sign out',
  })
}

export function useAccountDeletion(): AccountAction {
  return useAction(
    async () => {
      await deleteAccount({ throwOnError: true })
      endSession()
      showToast('Your account has been deleted.')
    },
    {
      title: 'Delete your account?',
      message:
        "Your Instagram data, chats, tools, automations and inbox are removed at once, and can't be brought back. " +
        "This doesn't cancel a subscription: do that in the App Store or Google Play.",
      confirmLabel: 'Delete everything',
      isDestructive: true,
    },
  )
}
