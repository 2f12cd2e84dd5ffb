import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

it('passes aria-live to Android as accessibilityLiveRegion', () => {
  render(<Text aria-live="polite">January</Text>);

  expect(screen.getByText('January')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('announces an alert on iOS', () => {
  render(<Text role="alert">Wrong password</Text>);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong password');
});

it('does not announce other text', () => {
  render(<Text>Sign in</Text>);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
