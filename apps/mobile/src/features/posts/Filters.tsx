import type { PostChoices, PostOrder, PostSelection } from '@iaa/contracts'
import { FORMAT_NAMES } from '@iaa/contracts'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { View } from 'react-native'

import { Icon, Inline, OptionList, Sheet, Tappable, Text } from '@/components'
import { CORNER, SPACE, themedStyles } from '@/theme'

const ORDERS: { value: PostOrder; label: string }[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'standouts', label: 'Most above typical' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
]

const useStyles = themedStyles(palette => ({
  half: { flex: 1, justifyContent: 'center' },
  face: {
    minHeight: 36,
    gap: SPACE.xs,
    paddingLeft: 12,
    paddingRight: 10,
    borderRadius: CORNER.md,
    backgroundColor: palette.fill,
  },
  narrowing: { backgroundColor: palette.text },
  label: { flex: 1, textAlign: 'left' },
}))

interface FilterProps<Value> {
  title: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** It is hiding some posts. */
  isNarrowing?: boolean
}

function Filter<Value>({ title, options, value, onChange, isNarrowing }: FilterProps<Value>): ReactNode {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  const chosen = options.find(option => option.value === value)?.label ?? String(value)
  return (
    <>
      <Tappable aria-label={`${title}: ${chosen}`} onPress={() => setIsOpen(true)} style={styles.half}>
        <Inline style={[styles.face, isNarrowing && styles.narrowing]}>
          <Text kind="label" tone={isNarrowing ? 'inverse' : 'text'} numberOfLines={1} style={styles.label}>
            {chosen}
          </Text>
          <Icon icon={ChevronDown} size={14} tone={isNarrowing ? 'inverse' : 'secondary'} />
        </Inline>
      </Tappable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList
          label={title}
          options={options}
          value={value}
          onChoose={choice => {
            setIsOpen(false)
            onChange(choice)
          }}
        />
      </Sheet>
    </>
  )
}

export interface FiltersProps {
  choices: PostChoices
  selection: PostSelection
  onSelect: (selection: PostSelection) => void
}

export function Filters({ choices: { measures, formats, subjects }, selection, onSelect }: FiltersProps): ReactNode {
  const bind = <Key extends keyof PostSelection>(
    key: Key,
  ): Pick<FilterProps<PostSelection[Key]>, 'value' | 'onChange'> => ({
    value: selection[key],
    onChange: value => onSelect({ ...selection, [key]: value }),
  })
  return (
    <View>
      <Inline>
        <Filter title="Measure" options={measures} {...bind('measure')} />
        <Filter title="Order" options={ORDERS} {...bind('order')} />
      </Inline>
      <Inline>
        <Filter
          title="Format"
          options={[
            { value: undefined, label: 'All formats' },
            ...formats.map(value => ({ value, label: `${FORMAT_NAMES[value]}s` })),
          ]}
          isNarrowing={selection.format !== undefined}
          {...bind('format')}
        />
        <Filter
          title="Subject"
          options={[{ value: undefined, label: 'All subjects' }, ...subjects.map(value => ({ value, label: value }))]}
          isNarrowing={selection.subject !== undefined}
          {...bind('subject')}
        />
      </Inline>
    </View>
  )
}
