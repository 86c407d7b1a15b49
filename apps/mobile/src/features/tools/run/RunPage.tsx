import type { ToolInputs, TypedInputs } from '@iaa/contracts'
import { inputsSchemaFor } from '@iaa/contracts'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { useDraftForm } from '@/lib/drafts'
import { openPaywall } from '@/lib/paywall'

import { PostField } from './PostField'
import type { RunFormProps } from './RunFormContent'
import { RunFormContent } from './RunFormContent'
import { RunResultContent } from './RunResultContent'
import { useResultActions } from './use-result-actions'
import type { SendRun } from './use-run'
import { useRun } from './use-run'

interface Props extends Pick<RunFormProps, 'tool' | 'subtitle' | 'actions' | 'children'> {
  values: ToolInputs
  /** What the link that opened it asked for. Each link has a draft of its own. */
  linked?: object
  send: SendRun
  /** A run that is already under way. */
  runId?: string | null
}

/** A tool's form, which gives way to its run. Built-in tools, custom tools and trials all use it. */
export function RunPage({ tool, values, linked, send, runId, children, ...page }: Props): ReactNode {
  const { id, name, inputs: fields, lock } = tool
  const resultActions = useResultActions()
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
      <RunResultContent
        {...resultActions}
        page={{ title: name, backTo: '/tools', ...page }}
        state={state}
        summary={state.phase === 'done' ? state.run.summary : undefined}
        onChangeInputs={fields.length > 0 ? () => setIsFormOpen(true) : undefined}
        onRepeat={repeat}
      />
    )
  }

  return (
    <RunFormContent
      tool={tool}
      control={form.control}
      renderPostField={props => <PostField {...props} />}
      canRun={resultActions.isOnline && isReady}
      onSubmit={() => (lock ? openPaywall(lock) : void submit())}
      onBack={state && isFocused ? () => setIsFormOpen(false) : undefined}
      banner={<ReconnectBanner />}
      {...page}
    >
      {children}
    </RunFormContent>
  )
}
