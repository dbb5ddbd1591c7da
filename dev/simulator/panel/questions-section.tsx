export function QuestionsSection(): null {
  return null
}
