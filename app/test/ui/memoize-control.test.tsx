import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoizeControl } from '@/ui/memoize-control.tsx';

function renderWithSecondHandler(onPress: () => void) {
  const Control = jest.fn((props) => <Text onPress={props.onPress}>Press</Text>);
  const MemoizedControl = memoizeControl(Control);
  render(<MemoizedControl onPress={jest.fn()} />);
  screen.rerender(<MemoizedControl onPress={onPress} />);
  return Control;
}

test('a new handler alone does not render a control again', () => {
  expect(renderWithSecondHandler(jest.fn())).toHaveBeenCalledTimes(1);
});

test('a press calls the latest handler', () => {
  const onPress = jest.fn();
  renderWithSecondHandler(onPress);

  fireEvent.press(screen.getByText('Press'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
