import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

const measuring = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const list = createRef();
const listOf = (names) => (
  <VirtualList ref={list} items={names} keyOf={String} renderRow={(name) => <Text>{name}</Text>} />
);

/** What the platform calls, some time after drawing a row, with the row's height. */
function heightReporterOf(name) {
  let cell = screen.getByText(name);
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  return (height) => act(() => onLayout({ nativeEvent: { layout: { width: 400, height } } }));
}

test.each([[['Milk']], [[]]])(
  'a row that is measured after the list shrank to %j is ignored',
  async (left) => {
    render(listOf(['Milk', 'Tea']));
    const reportHeight = heightReporterOf('Tea');
    screen.rerender(listOf(left));
    await reportHeight(90);
    expect(screen.queryAllByText(/Milk|Tea/)).toHaveLength(left.length);
  },
);

test('a row that grows moves the next one down', async () => {
  render(listOf(['Milk', 'Tea']));
  jest.spyOn(measuring, 'measureItemLayout').mockReturnValue({ x: 0, y: 0, width: 400, height: 90 });
  await heightReporterOf('Milk')(90);
  expect(list.current.getLayout(1).y).toBe(90);
});
