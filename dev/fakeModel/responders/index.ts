import type { JsonResponder } from '../responder';
import { deckResponder } from './deck';
import { memoryResponder } from './memory';
import { recipeResponder } from './recipes';
import { recordingResponders } from './recordings';

export const JSON_RESPONDERS: JsonResponder[] = [
  deckResponder,
  memoryResponder,
  recipeResponder,
  ...recordingResponders,
];
