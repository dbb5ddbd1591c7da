import Papa from 'papaparse'

/** A sensor misorders an occasional sample. More than this share means the file was re-sorted. */
const MAX_UNORDERED_FRACTION = 0.25

/**
 * Returns each row's `timestampMs` followed by its `valueColumns`. An empty value is NaN, which the
 * runtime treats as it treats any bad sample.
 */
export function parseNumericCsv(
  fileName: string,
  text: string,
  valueColumns: string[]
): number[][] {
  const columnNames = ['timestampMs', ...valueColumns]
  const lines = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n')).data
  const headerIndex = Math.max(0, lines.findIndex(hasContent))
  const header = (lines.at(headerIndex) ?? []).map((cell) => cell.trim().toLowerCase())
  const cellIndexes = columnNames.map((name) => header.indexOf(name.toLowerCase()))
  const createError = (lineIndex: number, message: string): Error =>
    new Error(`${fileName}, line ${lineIndex + 1}: ${message}`)

  function parseRow(cells: string[], lineIndex: number): number[] {
    if (cells.length !== header.length) {
      throw createError(lineIndex, `expected ${header.length} cells, found ${cells.length}`)
    }
    return cellIndexes.map((cellIndex, columnIndex) => {
      const cell = cells[cellIndex].trim()
      const value = cell === '' ? NaN : Number(cell)
      if (Number.isFinite(value)) return value
      if (columnIndex > 0 && /^(|nan|-?inf(inity)?)$/i.test(cell)) return NaN
      const quotedCell = JSON.stringify(cell.slice(0, 40))
      throw createError(
        lineIndex,
        `${columnNames[columnIndex]} must be a number, found ${quotedCell}`
      )
    })
  }

  if (cellIndexes.some((index) => index < 0 || header.lastIndexOf(header[index]) !== index)) {
    throw createError(headerIndex, `expected the header ${columnNames.join()} in UTF-8`)
  }
  const rows: number[][] = []
  const unorderedLineIndexes: number[] = []
  for (let lineIndex = headerIndex + 1; lineIndex < lines.length; lineIndex++) {
    if (!hasContent(lines[lineIndex])) continue
    const row = parseRow(lines[lineIndex], lineIndex)
    if (row[0] < (rows.at(-1) ?? row)[0]) unorderedLineIndexes.push(lineIndex)
    rows.push(row)
  }
  if (unorderedLineIndexes.length > MAX_UNORDERED_FRACTION * rows.length) {
    throw createError(unorderedLineIndexes[0], 'rows must be sorted by ascending timestampMs')
  }
  return rows
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '')
}
