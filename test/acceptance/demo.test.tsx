import { fireEvent, screen } from '@testing-library/react-native';
import { createDemoWorkbook } from '../../src/demo/createDemoWorkbook';
import { createFakeDependencies } from '../fakes/dependencies';
import { renderApp } from '../renderApp';

it('acceptance check 1: Try demo shows the sample company, and its Balance Sheet opens offline', async () => {
  const dependencies = createFakeDependencies({
    loadDemoWorkbook: async today => createDemoWorkbook(today),
  });
  dependencies.authApi.failure = 'offline';
  renderApp(dependencies);

  fireEvent.press(await screen.findByText('Try demo'));
  expect(await screen.findByText('Suryoday Electricals')).toBeOnTheScreen();
  expect(screen.getByText('Demo')).toBeOnTheScreen();

  fireEvent.press(await screen.findByText('Balance Sheet'));
  expect(await screen.findByText('Capital Account')).toBeOnTheScreen();
});
