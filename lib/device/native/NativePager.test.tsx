import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePager } from './NativePager';

function buildPager(pageIndex: number) {
  return (
    <NativePager pageIndex={pageIndex} isSwipeEnabled onPageChange={() => {}}>
      <View />
      <View />
    </NativePager>
  );
}

function renderPager() {
  render(buildPager(0));
  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, 'setPageWithoutAnimation').mockImplementation();
  return { pager, setPage };
}

it('moves to a selected page', () => {
  const { setPage } = renderPager();

  screen.rerender(buildPager(1));

  expect(setPage.mock.calls).toEqual([[1]]);
});

it('does not move to a page that a swipe already shows', () => {
  const { pager, setPage } = renderPager();

  pager.props.onPageSelected({ nativeEvent: { position: 1 } });
  screen.rerender(buildPager(1));

  expect(setPage).not.toHaveBeenCalled();
});
