import { render, screen } from '@testing-library/react-native';
import VirtualList from '@workmark/app/src/components/VirtualList.js';
import { Text } from 'react-native';

const renderItem = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores a layout event that arrives after its row was removed', async () => {
  render(<VirtualList data={['First', 'Second']} renderItem={renderItem} />);
  const handleLayout = findLayoutHandler(await screen.findByText('Second'));

  screen.rerender(<VirtualList data={['First']} renderItem={renderItem} />);

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 100 } } })).not.toThrow();
});
