import type { ReactNode } from 'react'
import { useMemo } from 'react'
import type { TextStyle } from 'react-native'
import { Text, View } from 'react-native'
import type { MarkedStyles } from 'react-native-marked'
import { Renderer, useMarkdown } from 'react-native-marked'

import { openOutside } from '@/lib/links'
import type { Palette } from '@/theme'
import { CORNER, FONT, SPACE, TYPE, usePalette } from '@/theme'

const INSTAGRAM_HELP = /^https:\/\/(?:help|creators)\.instagram\.com(?:\/[\w/-]*)?$/
const NO_LINKS: string[] = []

/** A model can be talked into writing an address that carries private data. So no image is fetched, and only known links open. */
class GuardedRenderer extends Renderer {
  constructor(
    private readonly knownLinks: string[],
    private readonly plain?: TextStyle,
  ) {
    super()
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!this.knownLinks.includes(href) && !INSTAGRAM_HELP.test(href)) return this.text(children, this.plain)
    return (
      <Text
        key={this.getKey()}
        role="link"
        onPress={() => openOutside(href)}
        style={[style, { textDecorationLine: 'underline' }]}
      >
        {children}
      </Text>
    )
  }

  override image(_uri: string, alt = ''): ReactNode {
    return this.text(alt, this.plain)
  }

  override linkImage(_href: string, uri: string, alt?: string): ReactNode {
    return this.image(uri, alt)
  }
}

function markdownStyles(palette: Palette): MarkedStyles {
  const text = { ...TYPE.body, color: palette.text }
  const heading = {
    ...TYPE.heading,
    color: palette.text,
    fontWeight: 'normal',
    marginVertical: 0,
    marginTop: SPACE.xs,
    paddingBottom: 0,
    borderBottomWidth: 0,
  } as const
  return {
    text,
    li: text,
    em: text,
    strikethrough: text,
    link: { ...text, fontStyle: 'normal' },
    strong: { ...text, fontFamily: FONT.semibold, fontWeight: 'normal' },
    paragraph: { paddingVertical: 0 },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
    codespan: { ...text, fontFamily: FONT.mono, fontSize: 13, fontStyle: 'normal', backgroundColor: palette.recessed },
    code: { padding: 12, borderRadius: CORNER.md, backgroundColor: palette.recessed },
    blockquote: { borderLeftWidth: 2, borderLeftColor: palette.outline, paddingLeft: 12, opacity: 1 },
    hr: { borderBottomColor: palette.hairline },
    table: { borderColor: palette.hairline },
  }
}

export function Markdown({ text, knownLinks = NO_LINKS }: { text: string; knownLinks?: string[] }): ReactNode {
  const palette = usePalette()
  const styles = useMemo(() => markdownStyles(palette), [palette])
  // A renderer numbers its elements on from its last use. A new one each time keeps their keys steady while text streams in.
  const elements = useMarkdown(text, { styles, renderer: new GuardedRenderer(knownLinks, styles.text) })
  return <View style={{ gap: 10 }}>{elements}</View>
}
