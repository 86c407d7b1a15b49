export { introducePost } from './introduction.ts'
export { tileOf } from './tiles.ts'
