import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { KeyboardAvoider } from '../../../mobile/src/ui/keyboard-avoider';

const showKeyboard = (screenY) =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } }));
const hideKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

function renderWithHeight(height) {
  render(<KeyboardAvoider />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { y: 0, height } } });
}

beforeEach(() => void hideKeyboard());

test('a keyboard that opens is avoided', () => {
  renderWithHeight(700);

  showKeyboard(420);

  expect(screen.root).toHaveStyle({ paddingBottom: 280 });
});

test('a keyboard that stayed open from the previous screen is avoided', () => {
  showKeyboard(420);

  renderWithHeight(700);

  expect(screen.root).toHaveStyle({ paddingBottom: 280 });
});

test('a keyboard that closed while the view was hidden is not avoided', () => {
  const buildView = (mode) => (
    <Activity mode={mode}>
      <KeyboardAvoider />
    </Activity>
  );
  showKeyboard(420);
  render(buildView('hidden'));
  hideKeyboard();

  screen.rerender(buildView('visible'));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { y: 0, height: 700 } } });

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('a view that ends above the keyboard gets no padding', () => {
  renderWithHeight(400);

  showKeyboard(420);

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('the padding is removed when the keyboard closes', () => {
  renderWithHeight(700);
  showKeyboard(420);

  hideKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
