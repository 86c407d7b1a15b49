import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import type { Tone } from '@/theme'
import { CORNER, SPACE, themedStyles, usePalette } from '@/theme'

import { Button } from './button'
import { Icon } from './icon'
import { Column, Inline } from './stack'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 48,
    paddingHorizontal: SPACE.md,
  },
  words: { textAlign: 'center', maxWidth: 340 },
  action: { marginTop: SPACE.sm, minWidth: 120 },
  banner: { minHeight: 44, paddingHorizontal: 12, gap: 10, borderRadius: CORNER.md, backgroundColor: palette.recessed },
  bannerText: { flex: 1, paddingVertical: 10 },
}))

interface Action {
  label: string
  onPress: () => void
}

export interface NoticeProps {
  icon: LucideIcon
  title: string
  /** What to do next. */
  detail?: string
  action?: Action
}

function Detail({ text }: { text?: string }): ReactNode {
  const styles = useStyles()
  return text ? (
    <Text tone="secondary" style={styles.words}>
      {text}
    </Text>
  ) : null
}

/** Fills the place of content that is empty or could not be had. */
export function Notice({ icon, title, detail, action }: NoticeProps): ReactNode {
  const styles = useStyles()
  return (
    <Column gap="sm" style={styles.centre}>
      <Icon icon={icon} size={24} tone="secondary" />
      <Text kind="heading" style={styles.words}>
        {title}
      </Text>
      <Detail text={detail} />
      {action && <Button kind="secondary" {...action} style={styles.action} />}
    </Column>
  )
}

export function Spinner({ label, detail }: { label?: string; detail?: string }): ReactNode {
  const styles = useStyles()
  return (
    <Column style={styles.centre}>
      <ActivityIndicator aria-label={label ?? 'Loading'} color={usePalette().secondary} />
      {label ? (
        <Column gap="xs">
          <Text kind="row" style={styles.words}>
            {label}
          </Text>
          <Detail text={detail} />
        </Column>
      ) : null}
    </Column>
  )
}

/** One line about the state of things, above content that is still of use. */
export function Banner({
  icon,
  text,
  tone = 'secondary',
  action,
}: {
  icon: LucideIcon
  text: string
  tone?: Tone
  action?: Action
}): ReactNode {
  const styles = useStyles()
  return (
    <Inline role="alert" style={styles.banner}>
      <Icon icon={icon} size={16} tone={tone} />
      <Text kind="detail" style={styles.bannerText}>
        {text}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Inline>
  )
}
