import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { App } from '../../../App';
import { returningSettings } from '../../../src/core/settings';
import { phone, record } from './phone';

const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });
// Nothing is laid out here, so no view has a size.
View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });

export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function fromOutside(event) {
  await act(async () => event());
  await settle();
}

export async function startApp() {
  render(<App />);
  await settle();
  await settle();
}

export async function restartApp() {
  screen.unmount();
  await startApp();
}

export const button = name => screen.getByRole('button', { name });

export async function press(...names) {
  for (const name of names) {
    fireEvent.press(button(name));
    await settle();
  }
}

/** On iOS a tab is a button. */
export async function goTo(name) {
  fireEvent.press(screen.getByRole(/^(tab|button)$/, { name }));
  await settle();
}

export const shownResult = () =>
  screen.getByTestId('result').props['aria-label'];

export const lineResults = () =>
  screen.getAllByTestId('line-result').map(text => text.props.children);

export const settingsRecord = (change = {}) => ({
  'settings/current': record({ ...returningSettings, ...change }),
});

export async function pasteLink(link) {
  phone.clipboard = link;
  await goTo('Replays');
  await press('Paste a link', 'From clipboard');
}
