import { fireEvent, screen } from '@testing-library/react-native';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Platform } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import { ActionSheet } from './ActionSheet';

function Menu({ onCopy }: { onCopy: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      actions={[{ label: 'Copy', icon: Copy, onPress: onCopy }]}
    />
  );
}

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'] as const)('runs the selected action once on %s', platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onCopy = jest.fn();
  renderComponent(<Menu onCopy={onCopy} />);

  fireEvent.press(screen.getByRole('button', { name: /Copy/ }));

  expect(onCopy).toHaveBeenCalledTimes(1);
});

test('runs no action when cancelled', () => {
  const onCopy = jest.fn();
  renderComponent(<Menu onCopy={onCopy} />);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByText('Copy')).toBeNull();
  expect(onCopy).not.toHaveBeenCalled();
});
