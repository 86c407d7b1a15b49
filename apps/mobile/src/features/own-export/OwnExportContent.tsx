import type { ConnectedAccount } from '@iaa/contracts'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactNode } from 'react'

import { Banner, Button, Page, Row, Text, TextField } from '@/components'
import { Steps } from '@/features/connect/Steps'

const STEPS = [
  'On a computer, open business.facebook.com, with its language set to English.',
  'Go to Insights, then Content, and press "Export data".',
  'Choose Instagram, your account, a period and lifetime figures. Download the CSV.',
]

export interface ExportForm {
  followers: string
  biography: string
}

interface Props {
  account: Pick<ConnectedAccount, 'username' | 'isSnapshot'> | null
  fileName?: string
  form: ExportForm
  errors: Partial<ExportForm>
  /** With the file, or with sending it. */
  problem?: string
  isBusy: boolean
  onChooseFile: () => void
  onChange: (form: ExportForm) => void
  /** Absent while offline. */
  onSubmit?: () => void
}

function introduce(account: Props['account']): string {
  if (account?.isSnapshot)
    return `Another export of @${account.username} adds its posts, and updates those that are here already.`
  const offer = 'Try the assistant on your real posts, without connecting anything.'
  return account ? `${offer} @${account.username} is set aside, and its data deleted after 30 days.` : offer
}

export function OwnExportContent(props: Props): ReactNode {
  const { account, fileName, form, errors, problem, isBusy, onChooseFile, onChange, onSubmit } = props
  const footer = (
    <>
      {problem ? <Banner icon={CircleAlert} tone="bad" text={problem} /> : null}
      <Button label="Read my posts" isBusy={isBusy} disabled={!onSubmit} onPress={() => onSubmit?.()} />
    </>
  )
  return (
    <Page kind="detail" title="Use my own export" backTo="/connect" footer={footer}>
      <Text tone="secondary">{introduce(account)}</Text>
      <Steps title="In Meta Business Suite" steps={STEPS} />
      <Row
        icon={FileUp}
        title={fileName ?? 'Choose the CSV file'}
        detail={fileName ? 'Tap to choose another.' : 'Up to 20 MB and 10,000 posts.'}
        disabled={isBusy}
        onPress={onChooseFile}
      />
      <TextField
        label="Followers"
        hint="The file leaves this out. Rates and prices depend on it."
        inputMode="numeric"
        value={form.followers}
        error={errors.followers}
        onChangeText={followers => onChange({ ...form, followers })}
      />
      <TextField
        label="Bio (optional)"
        hint="For the profile audit and pitches to brands."
        multiline
        value={form.biography}
        error={errors.biography}
        onChangeText={biography => onChange({ ...form, biography })}
      />
      <Text kind="detail" tone="secondary">
        The file stays on the computer that runs this demo. If an AI model is set up there, your captions and figures
        are sent to it.
      </Text>
    </Page>
  )
}
