import { fireEvent, render, screen } from '@testing-library/react-native';

import { Slider } from './Slider';

function renderSlider() {
  const onSlidingComplete = jest.fn();
  render(<Slider label="Contrast" maximumValue={100} onSlidingComplete={onSlidingComplete} />);
  return onSlidingComplete;
}

function emitNativeEvent(name: string, value: number) {
  fireEvent(screen.getByLabelText('Contrast'), `onRNCSlider${name}`, { nativeEvent: { value } });
}

it('completes a drag once, at its end', () => {
  const onSlidingComplete = renderSlider();

  emitNativeEvent('SlidingStart', 0);
  emitNativeEvent('ValueChange', 10);
  emitNativeEvent('SlidingComplete', 20);

  expect(onSlidingComplete.mock.calls).toEqual([[20]]);
});

it('completes each step of a screen reader', () => {
  const onSlidingComplete = renderSlider();

  emitNativeEvent('ValueChange', 1);
  emitNativeEvent('ValueChange', 2);

  expect(onSlidingComplete.mock.calls).toEqual([[1], [2]]);
});
