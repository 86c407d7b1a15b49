import type { PostCard as Post } from '@iaa/contracts'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import type { ReactNode } from 'react'

import { Button, Field, Icon, PostCard, Tappable, Text, useInputStyles } from '@/components'

export interface PostFieldProps {
  label: string
  /** A post's id, or empty. */
  value: string
  onChange: (postId: string) => void
  error?: string
  /** What leaving it empty means. */
  placeholder?: string
  isOptional?: boolean
}

export function PostFieldContent({
  label,
  value,
  onChange,
  error,
  placeholder = 'Choose a post',
  isOptional,
  post,
  onOpen,
}: PostFieldProps & { post?: Post; onOpen: () => void }): ReactNode {
  const styles = useInputStyles()
  const words = value ? 'The post that you chose earlier' : placeholder
  return (
    <Field
      label={label}
      error={error}
      aside={
        isOptional && value ? (
          <Button
            kind="quiet"
            label="Clear"
            aria-label={`Clear ${label}`}
            onPress={() => onChange('')}
            style={{ marginVertical: -12 }}
          />
        ) : null
      }
    >
      {post ? (
        <PostCard post={post} onPress={onOpen} />
      ) : (
        <Tappable
          aria-label={`${label}: ${words}`}
          onPress={onOpen}
          style={[styles.box, Boolean(error) && styles.invalid, { flexDirection: 'row', alignItems: 'center' }]}
        >
          <Text kind="input" style={{ flex: 1 }}>
            {words}
          </Text>
          <Icon icon={ChevronsUpDown} size={16} tone="secondary" />
        </Tappable>
      )}
    </Field>
  )
}
