import { act, render } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT } from '@/constants/theme';
import { advanceTime } from '@/testing/TestPhone';

import { SheetScrollView } from './SheetScrollView';

it.each([
  { fieldBottom: 500, keyboardHeight: 300, expected: [[{ y: 150 + CONTROL_HEIGHT }]] },
  { fieldBottom: 200, keyboardHeight: 300, expected: [] },
  { fieldBottom: 900, keyboardHeight: 0, expected: [] },
])(
  'scrolls only to a covered field: fieldBottom $fieldBottom, keyboardHeight $keyboardHeight',
  async ({ fieldBottom, keyboardHeight, expected }) => {
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    jest.mocked(useSafeAreaFrame).mockReturnValue({ height: 700 });
    jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_content, onSuccess) => onSuccess(0, fieldBottom - 50, 300, 50),
    });

    render(<SheetScrollView topInset={50} />);
    await act(() => advanceTime(100));

    expect(scrollTo.mock.calls).toEqual(expected);
  },
);
