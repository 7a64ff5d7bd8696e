import { ScrollView } from 'react-native';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import EmptyState from '../EmptyState.js';

/** An EmptyState in place of a RecordList, centred above the floating button. */
export default function EmptyList(emptyStateProps) {
  const { aboveFloatingButton } = useBottomOffsets();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: aboveFloatingButton }}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}
