import { NAME_LENGTH, oneLine, visibleText } from './validation.ts'

/** A subject, or a kind of hook. */
export const labelNameSchema = visibleText('A label', NAME_LENGTH).overwrite(oneLine)
