import { useState } from 'react';
import { View } from 'react-native';

/**
 * Fills its parent and centres `children(size)`, where `size` is the largest `{ width, height }` that fits with
 * `aspectRatio` (width / height).
 */
export default function AspectFrame({ aspectRatio, children }) {
  const [container, setContainer] = useState(null);
  const width = container ? Math.min(container.width, container.height * aspectRatio) : 0;
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setContainer(nativeEvent.layout)}
    >
      {container && children({ width, height: width / aspectRatio })}
    </View>
  );
}
