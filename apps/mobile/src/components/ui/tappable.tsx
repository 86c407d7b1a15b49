import type { ReactNode } from 'react'
import { useState } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { Animated, Platform, Pressable } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { tapHaptic } from '@/lib/haptics'
import { TOUCH_TARGET } from '@/theme'

const SpringyPressable = Animated.createAnimatedComponent(Pressable)

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** react-native-web lets Space press only buttons, but it is the usual key for a switch or a radio too. */
function pressOnSpace(role: Props['role'], onPress: () => void): object {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return
    event.preventDefault()
    if (!event.repeat) onPress()
  }
  return Platform.OS === 'web' && (role === 'switch' || role === 'radio') ? { onKeyDown } : {}
}

/** The base of everything that can be pressed: a thumb-sized target that dips and fades under the finger. */
export function Tappable({ onPress, style, role = 'button', ...rest }: Props): ReactNode {
  const isStill = useReducedMotion()
  const [depth] = useState(() => new Animated.Value(0))
  const between = (resting: number, pressed: number): Animated.AnimatedInterpolation<number> =>
    depth.interpolate({ inputRange: [0, 1], outputRange: [resting, pressed] })
  const settleAt = (toValue: number): void =>
    Animated.spring(depth, { toValue, speed: 40, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start()

  return (
    <SpringyPressable
      {...rest}
      {...(!rest.disabled && pressOnSpace(role, onPress))}
      role={role}
      onPressIn={() => settleAt(1)}
      onPressOut={() => settleAt(0)}
      onPress={() => {
        tapHaptic()
        onPress()
      }}
      style={[
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
        style,
        { opacity: rest.disabled ? 0.4 : between(1, 0.7), transform: [{ scale: between(1, isStill ? 1 : 0.98) }] },
      ]}
    />
  )
}
