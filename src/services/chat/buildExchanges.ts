import type { Attempt, ChatMessage, Exchange } from './chatTypes';

/** Pairs each question with its answer and its attempt, oldest first. */
export function buildExchanges(messages: ChatMessage[], attempts: Attempt[]): Exchange[] {
  const answersByQuestionId = new Map(messages.map(message => [message.questionId, message]));
  const attemptsByQuestionId = new Map(attempts.map(attempt => [attempt.question.id, attempt]));
  const storedQuestions = messages
    .filter(message => message.role === 'user')
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const storedIds = new Set(storedQuestions.map(question => question.id));
  const otherQuestions = attempts.map(({ question }) => question).filter(q => !storedIds.has(q.id));

  return [...storedQuestions, ...otherQuestions].map(question => {
    const answer = answersByQuestionId.get(question.id);
    // An attempt whose response was lost may have produced an answer all the same.
    const attempt = answer?.status === 'sent' ? undefined : attemptsByQuestionId.get(question.id);
    return { question, answer, attempt };
  });
}
