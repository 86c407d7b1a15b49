import type { Href } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsOnline } from '@/lib/connectivity'
import { goBack } from '@/lib/navigation'
import { COLUMN, SPACE, themedStyles } from '@/theme'

import { IconButton } from '../ui/icon-button'
import { Banner } from '../ui/notice'
import { Column, Inline } from '../ui/stack'
import { Text } from '../ui/text'
import { useDismissKey } from '../ui/use-dismiss-key'
import { usePullToRefresh } from '../ui/use-pull-to-refresh'
import { MainMenu } from './main-menu'

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.content },
  fill: { flex: 1 },
  bar: { ...COLUMN, minHeight: 60, gap: 12, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  bareBar: { paddingLeft: SPACE.lg },
  banner: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  scrolled: { ...COLUMN, flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  fixed: { ...COLUMN, flex: 1 },
  rule: { height: 1 },
  ruled: { backgroundColor: palette.hairline },
  footer: { ...COLUMN, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, backgroundColor: palette.content },
}))

interface BodyProps {
  /** Docked at the bottom, above the keyboard. */
  footer?: ReactNode
  onRefresh?: () => Promise<unknown>
  children?: ReactNode
}

export interface PageProps extends BodyProps {
  /** A root page has the menu, a detail page has Back, and a bare page has neither. */
  kind: 'root' | 'detail' | 'bare'
  title?: string
  subtitle?: string
  actions?: ReactNode
  /** Where Back leads when the page was opened from a link. */
  backTo?: Href
  /** Takes the place of leaving, for Back and for Android's back button. */
  onBack?: () => void
  /** False for content that scrolls itself, such as a list. It then gets no padding. */
  scrolls?: boolean
}

function BackKey({ onPress }: { onPress: () => void }): ReactNode {
  useDismissKey(onPress)
  return null
}

function Footer({ children, onHeight }: { children: ReactNode; onHeight?: (height: number) => void }): ReactNode {
  const { bottom } = useSafeAreaInsets()
  return (
    <Column
      gap="sm"
      onLayout={event => onHeight?.(event.nativeEvent.layout.height)}
      style={[useStyles().footer, { paddingBottom: bottom + 12 }]}
    >
      {children}
    </Column>
  )
}

function ScrollingBody({ footer, onRefresh, children }: BodyProps): ReactNode {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const [height, setHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        style={styles.fill}
        bottomOffset={footerHeight + SPACE.xl}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, grown) => setContentHeight(grown)}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[styles.scrolled, { paddingBottom: SPACE.lg + (footer ? 0 : bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          {/* Marks the edge under which the page goes on. */}
          <View style={[styles.rule, height > 0 && contentHeight > height + SPACE.lg && styles.ruled]} />
          <Footer onHeight={setFooterHeight}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}

function FixedBody({ footer, children }: BodyProps): ReactNode {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={styles.fixed}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  )
}

/** The frame of every screen: top bar, offline banner, safe areas, keyboard and one centred column. */
export function Page({
  kind,
  title,
  subtitle,
  actions,
  backTo,
  onBack,
  scrolls = true,
  ...body
}: PageProps): ReactNode {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  const isOnline = useIsOnline()
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Inline style={[styles.bar, kind === 'bare' && styles.bareBar]}>
        {kind === 'root' && <MainMenu />}
        {kind === 'detail' && <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? (() => goBack(backTo))} />}
        {onBack && <BackKey onPress={onBack} />}
        <View style={styles.fill}>
          {title ? (
            <Text
              role="heading"
              kind={kind === 'detail' || subtitle ? 'heading' : 'title'}
              numberOfLines={subtitle ? 1 : 2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text kind="detail" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Inline>{actions}</Inline>
      </Inline>
      {!isOnline && (
        <View style={styles.banner}>
          <Banner icon={WifiOff} tone="caution" text="You're offline" />
        </View>
      )}
      {scrolls ? <ScrollingBody {...body} /> : <FixedBody {...body} />}
    </View>
  )
}
