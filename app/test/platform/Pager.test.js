import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import Pager from '../../src/platform/Pager.js';

function renderPager(props) {
  render(
    <Pager initialIndex={0} isScrollEnabled {...props}>
      <View />
      <View />
    </Pager>,
  );
}

it('reports the index of the selected page', () => {
  const onIndexChange = jest.fn();
  renderPager({ onIndexChange });

  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position: 1 } });

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

it('moves to a page on setIndex', () => {
  const ref = createRef();
  renderPager({ ref });
  const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPageWithoutAnimation').mockReturnValue();

  ref.current.setIndex(1);

  expect(setPage).toHaveBeenCalledWith(1);
});
