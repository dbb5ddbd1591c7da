/** Records the TypeScript detectors and watch session in `test/vectors/`, for `swift test`. */
import { generateVectorText, getVectorPath, VECTOR_NAMES } from '@/dev/watch/vectors'
import { writeFileSync } from 'node:fs'

for (const name of VECTOR_NAMES) writeFileSync(getVectorPath(name), generateVectorText(name))
