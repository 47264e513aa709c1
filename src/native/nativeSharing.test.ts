import { AppState } from 'react-native';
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

test('shareFile waits for the return from the Android app that receives the file', async () => {
  AppState.currentState = 'background';
  const addEventListener = jest.mocked(AppState.addEventListener);
  const onShared = jest.fn();
  const sharing = nativeSharing
    .shareFile({ uri: 'file:///cache/a.json', mimeType: 'application/json' })
    .then(onShared);
  await new Promise(resolve => setTimeout(resolve));
  expect(onShared).not.toHaveBeenCalled();

  addEventListener.mock.lastCall?.[1]('active');
  await sharing;
  expect(onShared).toHaveBeenCalled();
});
