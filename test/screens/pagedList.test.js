import {render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';

import ListCell from '../../components/common/ListCell';
import PagedList from '../../components/common/PagedList';

const createList = ids => (
  <PagedList
    query={{items: ids.map(id => ({id}))}}
    renderItem={({item}) => <Text>{item.id}</Text>}
  />
);

it('ignores a layout event of a row that has been removed', async () => {
  render(createList(['first', 'second']));
  await screen.findByText('second');
  const lastCell = screen.UNSAFE_getAllByType(ListCell).at(-1);
  const {onLayout} = lastCell.findByType(View).props;

  screen.rerender(createList(['first']));

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 100, height: 100}}}),
  ).not.toThrow();
});
