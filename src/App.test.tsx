import { screen } from '@testing-library/react-native';

import { launchApp, setUpApp } from '../test/renderApp';

it('opens on the Matchday tab', async () => {
  const { device } = setUpApp();
  await launchApp(device);

  expect(screen.getByRole('tab', { name: 'Matchday' })).toBeSelected();
});
