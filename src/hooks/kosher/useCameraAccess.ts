import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { queryKeys } from '../../services/query/queryKeys';
import { usePermission } from '../usePermission';

/** `status` is undefined while it is being checked. */
export function useCameraAccess() {
  const { barcodeCamera } = useServices();
  const permission = usePermission('camera');
  const isGranted = permission.status === 'granted';
  const { data: device, isPending } = useQuery({
    queryKey: queryKeys.kosher.cameraDevice,
    queryFn: isGranted ? barcodeCamera.findDevice : skipToken,
    networkMode: 'always',
  });

  let { status } = permission;
  if (isGranted && !device) {
    status = isPending ? undefined : 'unavailable';
  }
  return { ...permission, status, hasTorch: device?.hasTorch ?? false };
}
