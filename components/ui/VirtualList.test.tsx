import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

function createList(data: string[]) {
  return <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores the layout event of a row that has been removed', () => {
  jest.useFakeTimers();
  render(createList(['first', 'second']));
  let cell = screen.getByText('second');
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } })).not.toThrow();
});
