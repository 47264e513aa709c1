import type { ScanRecord } from '../../domain/kosher/scan';
import { defineCollection } from '../storage/definitions';

export const storedScans = defineCollection<ScanRecord>({ name: 'scans' });
