import { act, renderHook } from '@testing-library/react-native';
import { toast } from 'burnt';
import { Alert, DeviceEventEmitter, TextInput } from 'react-native';
import { showToast } from '@/device/toast.ts';
import { useCurrentDay } from '@/lib/use-today.ts';
import { useScrollToFocusedInput } from '@/ui/use-scroll-to-focused-input.ts';

jest.mock('burnt', () => ({ toast: jest.fn() }));

test('a message that a toast would truncate is shown in an alert', () => {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const longMessage = 'The draft could not be stored. Free some space on this phone first.';

  showToast('Saved');
  showToast(longMessage, 'error');

  expect(jest.mocked(toast).mock.calls).toMatchObject([[{ title: 'Saved' }]]);
  expect(alertSpy.mock.calls).toEqual([['', longMessage]]);
});

test("an account's time zone that the phone does not know falls back to the phone's", () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

  const { result } = renderHook(() => useCurrentDay('Europe/Unknown'));

  expect(result.current).toBe('2027-01-08');
});

test.each([
  ['a visible input causes no scroll', 380, []],
  ['a covered input is scrolled into view', 500, [[{ y: 182 }]]],
  ["a long text scrolls by the keyboard's height at most", 2000, [[{ y: 350 }]]],
])('when the keyboard opens, %s', (_name, inputBottom, expectedCalls) => {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const viewport = {
    contains: () => true,
    scrollTop: 50,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderHook(() => useScrollToFocusedInput(() => scrollView));

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
});
