import { defineValue } from '../storage/definitions';
import type { Question } from './chatTypes';

/** Questions that the server has not confirmed. They stay on the phone until retried or deleted. */
export const storedUnsentQuestions = defineValue<Question[]>({
  name: 'unsentQuestions',
  defaultValue: [],
});
