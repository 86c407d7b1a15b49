import type { ErrorBody, RunRequest, ToolInputs, ToolRun } from '@iaa/contracts'
import type { UseQueryResult } from '@tanstack/react-query'
import { useMutation, useQuery } from '@tanstack/react-query'
import { isEqual } from 'es-toolkit'
import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'

import { runTool } from '@/api'
import { getToolRunOptions, getToolRunQueryKey } from '@/api/@tanstack/react-query.gen'
import { NO_ANSWER } from '@/lib/api-client'
import { queryClient, refreshTopics } from '@/lib/query-client'

// Short enough that a slow model never meets the app's own time-out. After it, the run is followed by its id.
const WAIT_SECONDS = 2
// The socket normally brings the news first.
const POLL_MS = 3000

export type SendRun = (request: RunRequest & { inputs: ToolInputs }) => Promise<{ data: ToolRun }>

export function sendTo(toolId: string): SendRun {
  return body => runTool({ path: { id: toolId }, body, throwOnError: true })
}

export type RunState =
  | { phase: 'sending' }
  | { phase: 'running' | 'done'; run: ToolRun }
  | { phase: 'failed'; message: string; mayHaveRun: boolean }

export function rememberRun(run: ToolRun): void {
  queryClient.setQueryData(getToolRunQueryKey({ path: { id: run.id } }), run)
  void refreshTopics('tools', 'plans')
}

function stateOf(run: ToolRun | undefined, isSending: boolean, error: ErrorBody | null): RunState | null {
  if (isSending) return { phase: 'sending' }
  // The paywall and the form's fields show these themselves.
  if (error && !error.paywall && !error.fields)
    return {
      phase: 'failed',
      message: error.message,
      mayHaveRun: [NO_ANSWER, 'server_error', 'restarting'].includes(error.code),
    }
  if (!run) return null
  return run.status === 'failed'
    ? { phase: 'failed', message: run.failure!, mayHaveRun: false }
    : { phase: run.status, run }
}

export interface Runner {
  /** Null until there is something to show. */
  state: RunState | null
  query: UseQueryResult<ToolRun>
  start: (inputs: ToolInputs) => void
  /** Retry after a failure, Regenerate after a result. */
  repeat: () => void
}

interface Options {
  send: SendRun
  /** A run to show from the start. */
  runId?: string | null
  onAccepted?: () => void
  onRefused?: (error: ErrorBody) => void
}

/** Starts runs of one tool and follows the latest. */
export function useRun({ send, runId, onAccepted, onRefused }: Options): Runner {
  const [id, setId] = useState(runId ?? '')
  const query = useQuery({
    ...getToolRunOptions({ path: { id } }),
    enabled: id !== '',
    refetchInterval: ({ state }) => state.data?.status === 'running' && POLL_MS,
  })
  // A second tap can land before the first has been drawn.
  const isSendingRef = useRef(false)
  const sending = useMutation({
    mutationFn: (request: Pick<ToolRun, 'inputs' | 'requestId'> & Pick<RunRequest, 'regenerates'>) =>
      send({ ...request, waitSeconds: WAIT_SECONDS }),
    onSuccess({ data: run }) {
      rememberRun(run)
      setId(run.id)
      onAccepted?.()
    },
    onError: error => onRefused?.(error),
    onSettled() {
      isSendingRef.current = false
    },
  })

  function start(inputs: ToolInputs): void {
    if (isSendingRef.current) return
    isSendingRef.current = true
    // Sending an unsettled request again rejoins or retries its run, where a new id would charge a second time.
    const unsettled = sending.error
      ? sending.error.code !== 'request_used' && sending.variables
      : query.data?.status !== 'done' && query.data
    sending.mutate({
      inputs,
      requestId: unsettled && isEqual(unsettled.inputs, inputs) ? unsettled.requestId : randomUUID(),
      regenerates: query.data?.status === 'done' ? id : undefined,
    })
  }

  const state = stateOf(query.data, sending.isPending, sending.error)
  return {
    state,
    query,
    start,
    repeat: () => start((state?.phase === 'done' ? state.run : (sending.variables ?? query.data!)).inputs),
  }
}
