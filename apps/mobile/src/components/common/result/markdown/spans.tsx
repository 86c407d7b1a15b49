import type { Span } from '@iaa/contracts'
import { FIGURE_LINK, textOf } from '@iaa/contracts'
import type { ComponentProps, ReactNode } from 'react'
import { use } from 'react'
import type { TextProps } from 'react-native'
import { Platform, Text as NativeText } from 'react-native'

import { openOutside } from '@/lib/links'
import { FONT, themedStyles } from '@/theme'

import { Text } from '../../../ui/text'
import { byPosition } from '../by-position'
import { LinkTargetsContext } from './link-targets'

const INSTAGRAM_HELP = /^https:\/\/(?:help|creators)\.instagram\.com(?:\/[\w/-]*)?$/

const useStyles = themedStyles(palette => ({
  bold: { fontFamily: FONT.semibold },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: FONT.mono, fontSize: 13, backgroundColor: palette.recessed },
  link: { textDecorationLine: 'underline' },
  figure: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: palette.secondary,
    ...Platform.select({ web: { textUnderlineOffset: 3 } as object }),
  },
}))

function SpanView({ text, isBold, isItalic, isStruck, isCode, href = '' }: Span): ReactNode {
  const styles = useStyles()
  const { figures, knownLinks, onOpenFigure } = use(LinkTargetsContext)
  const figure = figures?.find((_, index) => href === `${FIGURE_LINK}${index}`)

  let link: TextProps = {}
  if (figure)
    link = {
      role: 'button',
      accessibilityHint: 'Shows how this figure was worked out',
      onPress: () => onOpenFigure?.(figure),
      style: styles.figure,
    }
  else if ((href && knownLinks?.includes(href)) || INSTAGRAM_HELP.test(href))
    link = { role: 'link', onPress: () => openOutside(href), style: styles.link }

  const marks = [isBold && styles.bold, isItalic && styles.italic, isStruck && styles.struck, isCode && styles.code]
  return link.role || marks.some(Boolean) ? (
    <NativeText {...link} style={[marks, link.style]}>
      {text}
    </NativeText>
  ) : (
    text
  )
}

/** One run of styled text. */
export function Spans({ spans, ...text }: { spans: Span[] } & ComponentProps<typeof Text>): ReactNode {
  const isPlain = spans.every(span => Object.keys(span).length === 1)
  return (
    <Text selectable {...text}>
      {isPlain ? textOf(spans) : byPosition(spans, span => <SpanView {...span} />)}
    </Text>
  )
}
