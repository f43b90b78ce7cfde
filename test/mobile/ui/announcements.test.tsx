import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Notice } from '../../../mobile/src/ui/notice';
import { TextField } from '../../../mobile/src/ui/text-field';

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test.each([
  ['notice', <Notice tone="error" text="Try again" />],
  ['field', <TextField label="Code" error="Try again" />],
])('the error of a %s is announced only on iOS, which has no live regions', (_name, element) => {
  render(element);

  expect(listAnnouncements()).toEqual(Platform.select({ ios: ['Try again'], android: [] }));
});

test('a hint is not announced', () => {
  render(<TextField label="Code" hint="Six digits" />);

  expect(listAnnouncements()).toEqual([]);
});
