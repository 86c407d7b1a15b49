import * as Clipboard from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'

import { successHaptic } from '@/lib/haptics'
import { showToast } from '@/lib/toast'

import { Button } from '../ui/button'
import { IconButton } from '../ui/icon-button'

async function copy(text: string): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text).catch(() => false)
  if (isCopied) successHaptic()
  showToast(isCopied ? 'Copied' : "That couldn't be copied. Select the text instead.")
}

interface Props {
  text: string
  kind?: 'icon' | 'quiet' | 'secondary'
  /** For screen readers, where a page has several things to copy. */
  label?: string
  sharesRow?: boolean
}

export function CopyButton({ text, kind = 'secondary', label = 'Copy', sharesRow }: Props): ReactNode {
  return kind === 'icon' ? (
    <IconButton kind="quiet" icon={Copy} label={label} onPress={() => void copy(text)} />
  ) : (
    <Button
      kind={kind}
      icon={Copy}
      label="Copy"
      aria-label={label}
      sharesRow={sharesRow}
      onPress={() => void copy(text)}
    />
  )
}
