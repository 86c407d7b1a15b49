import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import { TextInput } from 'react-native'

export interface GrowingInputProps extends TextInputProps {
  /** Only in a browser. A phone's return key starts a new line. */
  onEnter: () => void
}

export function GrowingInput({ onEnter: _, ...input }: GrowingInputProps): ReactNode {
  return <TextInput multiline {...input} />
}
