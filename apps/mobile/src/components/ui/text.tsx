import type { ReactNode } from 'react'
import type { TextProps } from 'react-native'
import { Text as NativeText } from 'react-native'

import type { Tone } from '@/theme'
import { TYPE, usePalette } from '@/theme'

interface Props extends TextProps {
  kind?: keyof typeof TYPE
  tone?: Tone
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF]/

/** A quoted Arabic or Hebrew caption would otherwise pull the numbers beside it, or the whole sentence, into its own direction. */
function isolateQuotes(text: string): string {
  return text.replace(/“([^“”]*)”/g, (quote, words: string) =>
    RIGHT_TO_LEFT.test(words) ? `\u200E“\u2068${words}\u2069”\u200E` : quote,
  )
}

export function Text({ kind = 'body', tone = 'text', style, children, ...rest }: Props): ReactNode {
  return (
    <NativeText {...rest} style={[TYPE[kind], { color: usePalette()[tone] }, style]}>
      {typeof children === 'string' ? isolateQuotes(children) : children}
    </NativeText>
  )
}
