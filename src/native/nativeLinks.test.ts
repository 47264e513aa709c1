import { Linking } from 'react-native';

import { nativeLinks } from './nativeLinks';

test('rejects when the system cannot open the URL', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));

  await expect(nativeLinks.openUrl('tel:112')).rejects.toThrow('No handler');
  expect(openURL).toHaveBeenCalledWith('tel:112');
});
