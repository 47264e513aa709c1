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
