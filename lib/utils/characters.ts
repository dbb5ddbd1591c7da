/**
 * A flag, or a code point with its combining marks, skin tone, tags and joined emoji. Hermes has no
 * `Intl.Segmenter`. The bound keeps a run of marks from counting as one character.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]){0,10}/gu

/** Counts characters as a reader sees them, without surrounding spaces. */
export function countCharacters(text: string): number {
  return text.trim().match(CHARACTER_PATTERN)?.length ?? 0
}
