import type { Tool, ToolInputs, TypedInputs } from '@iaa/contracts'
import { inputsSchemaFor } from '@iaa/contracts'
import { useIsFocused } from 'expo-router'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { Button, Notice, Page, Row, Text } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { useIsOnline } from '@/lib/connectivity'
import { useDraftForm } from '@/lib/drafts'
import { openPaywall } from '@/lib/paywall'

import { toolIcon } from '../appearance'
import { InputFields } from './InputFields'
import { RunActions } from './RunActions'
import { RunOutcome } from './RunOutcome'
import type { SendRun } from './use-run'
import { useRun } from './use-run'

interface Props {
  tool: Pick<Tool, 'id' | 'name' | 'description' | 'inputs' | 'lock'>
  values: ToolInputs
  /** What the link that opened it asked for. Each link has a draft of its own. */
  linked?: object
  send: SendRun
  /** A run that is already under way. */
  runId?: string | null
  subtitle?: string
  actions?: ReactNode
  /** Under the form. */
  children?: ReactNode
}

/** A tool's form, which gives way to its run. Built-in tools, custom tools and trials all use it. */
export function RunPage({
  tool: { id, name, description, inputs: fields, lock },
  values,
  linked,
  send,
  runId,
  children,
  ...page
}: Props): ReactNode {
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const [isFormOpen, setIsFormOpen] = useState(!runId)
  const { form, isReady, forget } = useDraftForm<TypedInputs, ToolInputs>({
    key: `run:${id}:${JSON.stringify([fields, linked])}`,
    schema: inputsSchemaFor(fields),
    initial: values,
  })
  const { state, start, repeat } = useRun({
    send,
    runId,
    onAccepted: forget,
    onRefused({ fields: problems = {} }) {
      for (const { key } of fields.filter(({ key }) => problems[`inputs.${key}`])) {
        form.setError(key, { message: problems[`inputs.${key}`] })
        setIsFormOpen(true)
      }
    },
  })

  const submit = form.handleSubmit(inputs => {
    Keyboard.dismiss()
    setIsFormOpen(false)
    start(inputs)
  })

  if (state && !isFormOpen) {
    return (
      <Page
        kind="detail"
        backTo="/tools"
        title={name}
        {...page}
        footer={state.phase === 'done' && <RunActions run={state.run} onRegenerate={repeat} />}
      >
        {fields.length > 0 && (state.phase === 'done' || state.phase === 'failed') && (
          <Row
            icon={SlidersHorizontal}
            title="Change inputs"
            detail={state.phase === 'done' ? state.run.summary : undefined}
            onPress={() => setIsFormOpen(true)}
          />
        )}
        <RunOutcome state={state} onRetry={repeat} />
      </Page>
    )
  }

  const footer = (
    <>
      <Button
        label={lock ? 'Unlock' : 'Run'}
        disabled={!isOnline || !isReady}
        onPress={() => (lock ? openPaywall(lock) : void submit())}
      />
      <Text kind="detail" tone="secondary" style={{ textAlign: 'center' }}>
        {lock ? "Your plan doesn't include this tool." : 'A result uses 1 AI credit.'}
      </Text>
    </>
  )
  return (
    <Page
      kind="detail"
      backTo="/tools"
      title={name}
      {...page}
      footer={footer}
      onBack={state && isFocused ? () => setIsFormOpen(false) : undefined}
    >
      <ReconnectBanner />
      {description && fields.length > 0 ? <Text tone="secondary">{description}</Text> : null}
      {fields.length > 0 ? (
        <InputFields fields={fields} control={form.control} />
      ) : (
        <Notice icon={toolIcon(id)} title={description || name} detail="There's nothing to fill in." />
      )}
      {children}
    </Page>
  )
}
