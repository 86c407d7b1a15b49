import { zodResolver } from '@hookform/resolvers/zod'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { omit } from 'es-toolkit'
import { randomUUID } from 'expo-crypto'
import { useEffect, useRef, useState } from 'react'
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import { useForm } from 'react-hook-form'
import type { z } from 'zod'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { onSessionEnd } from './session'

/** What was typed into a form and not yet saved, by the form's key. It stays on this device until sign-out. */
export const useDrafts = create(
  persist<{ drafts: Record<string, FieldValues>; saveIds: Record<string, string> }>(
    () => ({ drafts: {}, saveIds: {} }),
    {
      name: 'drafts',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)
const loading = Promise.resolve(useDrafts.persist.rehydrate())

onSessionEnd(() => useDrafts.setState({ drafts: {}, saveIds: {} }))

export function dropDraft(key: string): void {
  useDrafts.setState(({ drafts, saveIds }) => ({ drafts: omit(drafts, [key]), saveIds: omit(saveIds, [key]) }))
}

function keepDraft(key: string, values: FieldValues): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: values } }))
}

interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>
  /** False for the moment that it takes to look for a draft. */
  isReady: boolean
  /** The form shows a draft from an earlier visit. */
  isRestored: boolean
  /** Drops the draft and goes back to the initial values. */
  discard: () => void
  /** Drops the draft only, as after a save. */
  forget: () => void
  /** The request id for Save. It lasts as long as the draft or the screen, so that a second Save never makes a second record. */
  saveId: () => string
}

/** A form whose unsaved values survive leaving the screen, a failed save and a restart. `key` and `initial` are read once. */
export function useDraftForm<Values extends FieldValues, Output>(options: {
  key: string
  schema: z.ZodType<Output, Values>
  initial: Values
}): DraftForm<Values, Output> {
  const [{ key, initial }] = useState(options)
  const form = useForm({ resolver: zodResolver(options.schema), defaultValues: initial as DefaultValues<Values> })
  const [origin, setOrigin] = useState<'draft' | 'initial'>()
  const saveIdRef = useRef<string>(undefined)

  useEffect(() => {
    const subscribing = loading.then(() => {
      const draft = useDrafts.getState().drafts[key]
      if (draft) form.reset(draft as Values, { keepDefaultValues: true })
      setOrigin(draft ? 'draft' : 'initial')
      let seen = JSON.stringify(form.getValues())
      return form.subscribe({
        formState: { values: true },
        callback({ values }) {
          // Through JSON, because the form changes its values in place.
          const typed = JSON.stringify(values)
          // The form also reports when nothing has changed, which must not bring back a forgotten draft.
          if (typed === seen) return
          seen = typed
          if (typed === JSON.stringify(initial)) dropDraft(key)
          else keepDraft(key, JSON.parse(typed))
        },
      })
    })
    return () => void subscribing.then(unsubscribe => unsubscribe())
  }, [form, key, initial])

  return {
    form,
    isReady: origin !== undefined,
    isRestored: origin === 'draft',
    discard() {
      form.reset(initial)
      dropDraft(key)
      setOrigin('initial')
    },
    forget: () => dropDraft(key),
    saveId() {
      const id = (saveIdRef.current ??= useDrafts.getState().saveIds[key] ?? randomUUID())
      useDrafts.setState(({ saveIds }) => ({ saveIds: { ...saveIds, [key]: id } }))
      return id
    },
  }
}
