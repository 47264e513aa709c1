import type { JsonResponder } from '../responder';
import { memoryResponder } from './memory';
import { recordingResponders } from './recordings';

export const JSON_RESPONDERS: JsonResponder[] = [memoryResponder, ...recordingResponders];
