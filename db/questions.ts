import type { SqlConnection } from '@/db/sql'

export interface Question {
  id: string
  input: 'voice' | 'text'
  text: string
  answerRemarkId: string
}

export async function insertQuestion(sql: SqlConnection, question: Question): Promise<void> {
  await sql.runAsync(
    'INSERT INTO questions (id, input, text, answerRemarkId) VALUES (?, ?, ?, ?)',
    [question.id, question.input, question.text, question.answerRemarkId]
  )
}
