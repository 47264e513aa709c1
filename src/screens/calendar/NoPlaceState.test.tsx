import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { pressAsyncButton } from '../../../test/userActions';
import { SessionProvider } from '../../contexts/SessionContext';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import type { RootStackParamList } from '../../navigation/routes';
import { LocationScreen } from '../location/LocationScreen';
import { CalendarScreen } from './CalendarScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

test('without a Place, the calendar leads to the Location screen', async () => {
  // The app's own navigator shows the Location step until a Place is stored.
  renderComponent(
    <SessionProvider>
      <NavigationRoot>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={CalendarScreen} />
          <Stack.Screen name="Location" component={LocationScreen} />
        </Stack.Navigator>
      </NavigationRoot>
    </SessionProvider>,
  );

  await pressAsyncButton('Set your location');

  expect(await screen.findByLabelText('Search for a city')).toBeOnTheScreen();
});
