import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { SPACE, themedStyles } from '@/theme'

import { Icon } from './icon'
import type { Option } from './select'
import { Tappable } from './tappable'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 48,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  label: { flex: 1, textAlign: 'left' },
}))

interface Props<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChoose: (value: Value) => void
  disabled?: boolean
}

/** Rows to choose one from, with a tick on the present one. */
export function OptionList<Value>({ label, options, value, onChoose, disabled }: Props<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Tappable
          key={JSON.stringify(option)}
          role="radio"
          aria-checked={option.value === value}
          disabled={disabled}
          onPress={() => onChoose(option.value)}
          style={styles.option}
        >
          <Text kind="row" style={styles.label}>
            {option.label}
          </Text>
          {option.value === value && <Icon icon={Check} size={18} />}
        </Tappable>
      ))}
    </View>
  )
}
