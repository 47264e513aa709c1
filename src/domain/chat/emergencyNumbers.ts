export interface EmergencyNumbers {
  /** Reaches an ambulance. */
  emergency: string;
  /** A national suicide prevention or emotional support line. */
  crisisLine?: string;
}

const NUMBERS_BY_COUNTRY: Record<string, EmergencyNumbers> = {
  AR: { emergency: '107' },
  AU: { emergency: '000', crisisLine: '13 11 14' },
  BR: { emergency: '192', crisisLine: '188' },
  CA: { emergency: '911', crisisLine: '988' },
  CH: { emergency: '144', crisisLine: '143' },
  CL: { emergency: '131' },
  CO: { emergency: '123' },
  DE: { emergency: '112', crisisLine: '0800 111 0 111' },
  FR: { emergency: '112', crisisLine: '3114' },
  GB: { emergency: '999', crisisLine: '116 123' },
  HK: { emergency: '999' },
  IE: { emergency: '112', crisisLine: '116 123' },
  IL: { emergency: '101', crisisLine: '1201' },
  JP: { emergency: '119' },
  MX: { emergency: '911' },
  NZ: { emergency: '111', crisisLine: '1737' },
  PA: { emergency: '911' },
  PR: { emergency: '911' },
  TN: { emergency: '190' },
  UA: { emergency: '103' },
  US: { emergency: '911', crisisLine: '988' },
  UY: { emergency: '911' },
  ZA: { emergency: '112', crisisLine: '0800 567 567' },
};

/** Mobile networks treat 112 as an emergency call in most countries. */
export function getEmergencyNumbers(countryCode: string | undefined): EmergencyNumbers {
  return NUMBERS_BY_COUNTRY[countryCode ?? ''] ?? { emergency: '112' };
}
