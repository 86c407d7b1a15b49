import { CORNER, themedStyles, TYPE } from '@/theme'

export const useInputStyles = themedStyles(palette => ({
  box: {
    minHeight: 46,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: CORNER.md,
    borderColor: palette.outline,
    backgroundColor: palette.content,
  },
  text: { ...TYPE.input, color: palette.text },
  invalid: { borderColor: palette.bad },
}))
