import type { Geolocation } from '../../../src/services/geolocation';
import { getDeviceState } from '../deviceState';
import { POSITIONS } from '../positions';

export const previewGeolocation: Geolocation = {
  async getCoordinates() {
    const coordinates = POSITIONS[getDeviceState().position];
    if (!coordinates) {
      throw new Error('The simulated phone has no position.');
    }
    return coordinates;
  },
};
