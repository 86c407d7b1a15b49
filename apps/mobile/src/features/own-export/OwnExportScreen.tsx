import { exportDetailsSchema, POST_EXPORT_MAX_BYTES, POST_EXPORT_TOO_LARGE } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import type { DocumentPickerAsset } from 'expo-document-picker'
import { getDocumentAsync } from 'expo-document-picker'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { importPostExport } from '@/api'
import { showToast } from '@/components'
import { useConnection } from '@/features/connect/use-connection'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'
import { readAsBase64 } from '@/services/file-reader'

import type { ExportForm } from './OwnExportContent'
import { OwnExportContent } from './OwnExportContent'

// Longer than other calls get, since a phone may have 20 MB to send.
const UPLOAD_MS = 120_000

async function upload({ asset, form }: { asset: DocumentPickerAsset; form: ExportForm }): Promise<void> {
  const body = { ...form, file: await readAsBase64(asset) }
  const { data } = await importPostExport({ body, timeout: UPLOAD_MS, throwOnError: true })
  await refreshTopics('instagram')
  showToast(data.summary)
  router.dismissTo('/connect')
}

function problemWithFile(asset: DocumentPickerAsset | undefined): string | undefined {
  if (!asset) return 'Choose the CSV file first.'
  return (asset.size ?? 0) > POST_EXPORT_MAX_BYTES ? POST_EXPORT_TOO_LARGE : undefined
}

export function OwnExportScreen(): ReactNode {
  const isOnline = useIsOnline()
  const account = useConnection().data?.account ?? null
  const [asset, setAsset] = useState<DocumentPickerAsset>()
  const [form, setForm] = useState({ followers: account?.isSnapshot ? String(account.followers) : '', biography: '' })
  const [hasTried, setHasTried] = useState(false)
  const uploading = useMutation({ mutationFn: upload, meta: { showsOwnError: true } })
  // Any type, since systems disagree on a CSV's.
  const choosing = useMutation({
    mutationFn: () => getDocumentAsync({ base64: false }),
    onSuccess({ assets }) {
      if (!assets?.[0]) return
      setAsset(assets[0])
      uploading.reset()
    },
  })

  const issues = exportDetailsSchema.safeParse(form).error?.issues ?? []
  const fileProblem = problemWithFile(asset)
  function submit(): void {
    setHasTried(true)
    if (asset && !fileProblem && issues.length === 0) uploading.mutate({ asset, form })
  }

  return (
    <OwnExportContent
      account={account}
      fileName={asset?.name}
      form={form}
      errors={hasTried ? Object.fromEntries(issues.map(({ path, message }) => [path[0], message])) : {}}
      problem={uploading.error?.message ?? (hasTried || asset ? fileProblem : undefined)}
      isBusy={uploading.isPending}
      onChooseFile={() => choosing.mutate()}
      onChange={setForm}
      onSubmit={isOnline ? submit : undefined}
    />
  )
}
