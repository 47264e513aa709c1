import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CITIES } from '../../../test/factories/calendar';
import { renderSignedInApp } from '../../../test/renderApp';
import { storedCustoms } from '../../services/calendar/storedCustoms';
import { storedPlace } from '../../services/places/storedPlace';
import { getRecordStore } from '../../services/storage/recordStore';

async function answerOffer(label: string) {
  fireEvent.press(await screen.findByRole('button', { name: label }));
  await waitFor(() => expect(screen.queryByText(/minutes before sunset\?/)).not.toBeOnTheScreen());
}

test("Jerusalem's custom is adopted with one tap, for device coordinates too", async () => {
  const place = { ...CITIES.jerusalem, name: 'Gilo', lat: 31.7317, source: 'device' as const };
  const store = getRecordStore(await renderSignedInApp({ place }));

  await answerOffer('Use 40 minutes');

  expect(store.getValue(storedCustoms).lightingOffsetMinutes).toBe(40);
});

test('declining keeps the offset', async () => {
  const store = getRecordStore(await renderSignedInApp({ place: CITIES.haifa }));

  await answerOffer('Keep 18 minutes');

  expect(store.getValue(storedCustoms).lightingOffsetMinutes).toBe(18);
});

test('leaving Jerusalem offers 18 minutes again', async () => {
  const store = getRecordStore(await renderSignedInApp({ place: CITIES.jerusalem }));
  await answerOffer('Use 40 minutes');

  await act(() => store.setValue(storedPlace, CITIES.paris));
  await answerOffer('Use 18 minutes');

  expect(store.getValue(storedCustoms).lightingOffsetMinutes).toBe(18);
});
