export const MOVEMENTS = [
  'orthodox',
  'conservative',
  'reform',
  'reconstructionist',
  'other',
  'unspecified',
] as const;

export type Movement = (typeof MOVEMENTS)[number];
