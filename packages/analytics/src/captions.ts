/** Text as it is compared: one letter case, one width, one kind of apostrophe. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll(/[‘’]/g, "'")
}

/** A tag can be made of emoji (#🍓), but one that only trails a word is decoration. */
export const HASHTAG_PATTERN =
  /#(?:\p{Extended_Pictographic}[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{L}\p{M}\p{N}_]*|[\p{L}\p{M}\p{N}_]+)/gu

/** The distinct hashtags of folded text, without their "#". */
export function hashtagsOf(foldedText: string): string[] {
  return Array.from(new Set(foldedText.match(HASHTAG_PATTERN)), tag => tag.slice(1))
}
