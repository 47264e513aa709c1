import type { Permissions } from '../../../src/services/permissions';
import { getDeviceState, updateDeviceState } from '../deviceState';

export const previewPermissions: Permissions = {
  checkStatus: async kind => getDeviceState()[kind],
  async requestAccess(kind) {
    if (getDeviceState()[kind] === 'undetermined') {
      updateDeviceState({ [kind]: getDeviceState().promptAnswer });
    }
    return getDeviceState()[kind];
  },
  // The panel's permission section stands in for the Settings app.
  async openSettings() {
    window.parent.document.querySelector<HTMLElement>('#permissions select')?.focus();
  },
};
