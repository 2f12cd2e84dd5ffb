import { act, render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { setToastInsets, showToast, ToastHost } from './Toast';

it.each([
  { keyboard: { isVisible: false, height: 0 }, expectedMargin: 90 + 76 },
  { keyboard: { isVisible: true, height: 300 }, expectedMargin: 300 + 76 },
])('stays above the footer when the keyboard is $keyboard', ({ keyboard, expectedMargin }) => {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector(keyboard));
  setToastInsets({ barHeight: 90, footerHeight: 76 });
  render(<ToastHost />);

  act(() => showToast({ message: 'No connection' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: expectedMargin });
});
