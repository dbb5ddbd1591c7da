const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm']
const VOWELS = 'aeiouy'

/** Below these lengths of the typed word, the edit too often leads to another English word. */
const MIN_LENGTHS = { transposition: 3, omission: 4, insertion: 4, substitution: 5, respelling: 8 }

/** Returns a function that gives the word of `vocabulary` that was meant, or else its argument. */
export function createSpellingCorrector(vocabulary: readonly string[]): (word: string) => string {
  const knownWords = new Set(vocabulary)
  const wordsByInitial = new Map<string, string[]>()
  for (const word of knownWords) {
    wordsByInitial.set(word[0], [...(wordsByInitial.get(word[0]) ?? []), word])
  }
  return (word) =>
    knownWords.has(word)
      ? word
      : (wordsByInitial.get(word[0])?.find((candidate) => isMisspelling(word, candidate)) ?? word)
}

function isMisspelling(typed: string, expected: string): boolean {
  if (Math.abs(typed.length - expected.length) > 2) return false
  if (isSingleTypingError(typed, expected)) return true
  return (
    Math.min(typed.length, expected.length) >= MIN_LENGTHS.respelling &&
    extractConsonants(typed) === extractConsonants(expected)
  )
}

/** Stricter than an edit distance of 1, which would turn "snake" into "shake". */
function isSingleTypingError(typed: string, expected: string): boolean {
  let index = 0
  while (index < typed.length && typed[index] === expected[index]) index++
  const hasEqualSuffix = (typedOffset: number, expectedOffset: number): boolean =>
    typed.length - typedOffset === expected.length - expectedOffset &&
    typed.slice(index + typedOffset) === expected.slice(index + expectedOffset)

  if (hasEqualSuffix(0, 1)) return typed.length >= MIN_LENGTHS.omission
  if (hasEqualSuffix(1, 0)) {
    const adjacentLetters = [typed[index - 1], typed[index + 1] ?? typed[index - 1]]
    const isAdjacentKey = adjacentLetters.some((letter) => areKeysAdjacent(typed[index], letter))
    return typed.length >= MIN_LENGTHS.insertion && isAdjacentKey
  }
  if (hasEqualSuffix(1, 1)) {
    const areVowels = VOWELS.includes(typed[index]) && VOWELS.includes(expected[index])
    const isPlausible = areVowels || areKeysAdjacent(typed[index], expected[index])
    return typed.length >= MIN_LENGTHS.substitution && isPlausible
  }
  const isTransposed = typed[index] === expected[index + 1] && typed[index + 1] === expected[index]
  return typed.length >= MIN_LENGTHS.transposition && isTransposed && hasEqualSuffix(2, 2)
}

function areKeysAdjacent(firstLetter: string, secondLetter: string): boolean {
  const [first, second] = [firstLetter, secondLetter].map((letter) => {
    const row = KEYBOARD_ROWS.findIndex((keys) => keys.includes(letter))
    // Each row starts half a key to the right of the row above.
    return row < 0 ? null : { row, column: KEYBOARD_ROWS[row].indexOf(letter) + row / 2 }
  })
  if (!first || !second) return false
  return Math.abs(first.row - second.row) <= 1 && Math.abs(first.column - second.column) <= 1
}

function extractConsonants(word: string): string {
  return word.replace(/(.)\1/g, '$1').replace(/[aeiouy]/g, '')
}
