import { ScrollView } from 'react-native';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import EmptyState from '../EmptyState.js';

const CONTENT_STYLE = { flexGrow: 1, width: '100%', maxWidth: 364, alignSelf: 'center' };

/** An EmptyState in place of a RecordList, centred above the floating button. */
export default function EmptyList(emptyStateProps) {
  const { aboveFloatingButton } = useBottomOffsets();
  return (
    <ScrollView contentContainerStyle={[CONTENT_STYLE, { paddingBottom: aboveFloatingButton }]}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}
