import Share from 'react-native-share';

import { nativeSharing } from './nativeSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shareText opens a sheet whose cancellation is not an error', async () => {
  await nativeSharing.shareText('Shabbat shalom');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Shabbat shalom', failOnCancel: false });
});

test('shareFile passes the URI and the MIME type', async () => {
  await nativeSharing.shareFile({ uri: 'file:///cache/a.json', mimeType: 'application/json' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/a.json', type: 'application/json' }),
  );
});
