import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import { AppText } from './AppText';

test('Retry mounts the subtree again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('render error');
    }
    return <AppText>Recovered</AppText>;
  }
  renderComponent(<Content />);

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
