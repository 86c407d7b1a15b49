import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import { useForm } from 'react-hook-form'
import type { ZodType } from 'zod'

/** A form that holds `values`. Once submitted, it shows what the real schema says of them. */
export function useSampleForm<Typed extends FieldValues, Parsed>(
  schema: ZodType<Parsed, Typed>,
  values: Typed,
  isSubmitted = false,
): UseFormReturn<Typed, unknown, Parsed> {
  const form = useForm({ defaultValues: values as DefaultValues<Typed>, resolver: zodResolver(schema) })
  useEffect(() => {
    if (isSubmitted) void form.trigger()
  }, [form, isSubmitted])
  return form
}
