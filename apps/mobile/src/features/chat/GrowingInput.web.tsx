import type { ReactNode } from 'react'
import { useLayoutEffect, useRef } from 'react'
import type { TextInputKeyPressEvent } from 'react-native'
import { TextInput } from 'react-native'

import type { GrowingInputProps } from './GrowingInput'

/** A textarea does not follow its text by itself, and react-native-web makes one read-only where it should be disabled. */
export function GrowingInput({ onEnter, editable, ...input }: GrowingInputProps): ReactNode {
  const areaRef = useRef<TextInput & HTMLTextAreaElement>(null)

  useLayoutEffect(() => {
    const area = areaRef.current!
    area.style.height = '0'
    area.style.height = `${area.scrollHeight}px`
  }, [input.value])

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent
    if (key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault()
      onEnter()
    }
  }

  return (
    <TextInput
      ref={areaRef}
      multiline
      {...input}
      {...{ disabled: !editable }}
      onKeyPress={sendOnEnter}
      style={[input.style, { outlineStyle: 'solid', outlineWidth: 0 }]}
    />
  )
}
