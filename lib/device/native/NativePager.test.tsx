import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePager } from './NativePager';

it('moves to a selected page, but not to one that a swipe already shows', () => {
  const setPage = jest.fn();
  const buildPager = (pageIndex) => (
    <NativePager pageIndex={pageIndex} isSwipeEnabled onPageChange={() => {}}>
      {[0, 1, 2].map((key) => (
        <View key={key} />
      ))}
    </NativePager>
  );
  render(buildPager(0));
  const pager = screen.UNSAFE_getByType(PagerView);
  pager.instance.setPageWithoutAnimation = setPage;

  pager.props.onPageSelected({ nativeEvent: { position: 1 } });
  screen.rerender(buildPager(1));
  screen.rerender(buildPager(2));

  expect(setPage.mock.calls).toEqual([[2]]);
});
