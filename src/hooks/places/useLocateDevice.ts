import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import {
  proposeDevicePlace,
  type DevicePlaceProposal,
} from '../../domain/places/proposeDevicePlace';

/** Reads the device's position and names it, without any request. Requires the permission. */
export function useLocateDevice(): UseMutationResult<DevicePlaceProposal, Error, void> {
  const { clock, deviceSettings, geolocation } = useServices();
  return useMutation({
    mutationFn: async () => {
      const coordinates = await geolocation.getCoordinates();
      return proposeDevicePlace(coordinates, deviceSettings.getTimezone(), clock.getNow());
    },
  });
}
