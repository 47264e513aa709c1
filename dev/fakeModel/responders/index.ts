import type { JsonResponder } from '../responder';
import { memoryResponder } from './memory';

export const JSON_RESPONDERS: JsonResponder[] = [memoryResponder];
