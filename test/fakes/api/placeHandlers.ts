import type { Schemas } from '../../../src/services/api/apiClient';
import type { Handlers } from './types';

export class FakePlaces {
  readonly cities: Schemas['PlaceResult'][] = [
    {
      name: 'Monsey',
      district: null,
      region: 'New York',
      country: 'United States',
      countryCode: 'US',
      lat: 41.111,
      lon: -74.068,
      timezone: 'America/New_York',
      isIsrael: false,
      labels: {
        en: { name: 'Monsey', region: 'New York' },
        fr: { name: 'Monsey', region: 'New York' },
        he: { name: 'מונסי', region: 'ניו יורק' },
      },
    },
    {
      name: 'Jerusalem',
      district: null,
      region: 'Jerusalem District',
      country: 'Israel',
      countryCode: 'IL',
      lat: 31.769,
      lon: 35.216,
      timezone: 'Asia/Jerusalem',
      isIsrael: true,
      labels: {
        en: { name: 'Jerusalem', region: 'Jerusalem District' },
        fr: { name: 'Jérusalem', region: 'District de Jérusalem' },
        he: { name: 'ירושלים', region: 'מחוז ירושלים' },
      },
    },
  ];

  readonly handlers: Handlers = {
    'GET /places/search': ({ query }) => ({
      items: this.cities.filter(({ name }) =>
        name.toLowerCase().startsWith(String(query.q).toLowerCase()),
      ),
    }),
  };
}
