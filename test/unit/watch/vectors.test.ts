import { generateVectorText, getVectorPath, VECTOR_NAMES } from '@/dev/watch/vectors'
import { readFileSync } from 'node:fs'

// On a failure, run `npm run generate:vectors`, then update the Swift port until `swift test` passes.
test.each(VECTOR_NAMES)('test/vectors/%s.json matches the TypeScript code', (name) => {
  const storedCases = JSON.parse(readFileSync(getVectorPath(name), 'utf8'))
  expect(JSON.parse(generateVectorText(name))).toEqual(storedCases)
})
