import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../dev/testing/render';

it('restarts the screens after a render error', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  const getContent = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  const FailingScreen = () => <Text>{getContent()}</Text>;
  const { user } = await renderWithProviders(<FailingScreen />);
  getContent.mockReturnValue('Recovered');

  await user.press(screen.getByRole('button', { name: 'Restart Kkachi' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
