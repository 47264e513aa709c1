import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import { FieldError } from './FieldError';

it('announces its message to a screen reader', () => {
  renderComponent(<FieldError message="That code isn’t right." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That code isn’t right.');
});
