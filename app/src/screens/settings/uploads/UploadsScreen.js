import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import EmptyState from '../../../components/EmptyState.js';
import HomeBarFade from '../../../components/HomeBarFade.js';
import Icon from '../../../components/Icon.js';
import ListRow from '../../../components/ListRow.js';
import Screen from '../../../components/Screen.js';
import ScreenHeader from '../../../components/ScreenHeader.js';
import SectionLabel from '../../../components/SectionLabel.js';
import VirtualList from '../../../components/VirtualList.js';
import { LAYOUT } from '../../../constants/theme.js';
import { useBottomOffsets } from '../../../hooks/useBottomOffsets.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import ConnectionBanner from './ConnectionBanner.js';
import MoveRejectedPhotosSheet from './MoveRejectedPhotosSheet.js';
import RejectedChangeRow from './RejectedChangeRow.js';
import RejectedChangeSheet from './RejectedChangeSheet.js';
import RowThumbnail from './RowThumbnail.js';
import SyncFooter from './SyncFooter.js';
import { buildUploadRows } from './uploadRows.js';
import UploadsMenu from './UploadsMenu.js';
import UploadTaskRow from './UploadTaskRow.js';

function CountRow({ icon, title, subtitle }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      left={<RowThumbnail icon={icon} />}
      right={<Icon name="time-outline" />}
    />
  );
}

export default function UploadsScreen() {
  const { t } = useTranslation();
  const { uploads } = useWorkspaceServices();
  const { aboveHomeBar } = useBottomOffsets();
  const records = useRecords((state) => state);
  const uploadingIds = useStore(
    uploads.state,
    useShallow((state) => [...state.progressById.keys()]),
  );
  const [openGroup, setOpenGroup] = useState(null);
  const [groupToMove, setGroupToMove] = useState(null);
  const rows = buildUploadRows(records, uploadingIds);

  function renderRow(row) {
    if (row.type === 'heading')
      return <SectionLabel className="mt-2.5">{t(`uploads.sections.${row.key}`)}</SectionLabel>;
    if (row.type === 'task') return <UploadTaskRow row={row} />;
    if (row.type === 'rejected')
      return <RejectedChangeRow records={records} group={row.group} onPress={() => setOpenGroup(row.group)} />;
    if (row.type === 'drafts')
      return (
        <CountRow
          icon="camera-outline"
          title={t('common.photoCount', { count: row.draftCount })}
          subtitle={t('uploads.draftsHint')}
        />
      );
    return (
      <CountRow
        icon="create-outline"
        title={t('common.changeCount', { count: row.changeCount })}
        subtitle={t('uploads.changesHint')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('uploads.title')} right={<UploadsMenu rows={rows} />} />
      <View className="w-full max-w-form flex-1 self-center">
        <VirtualList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item }) => <View className="px-gutter pb-2">{renderRow(item)}</View>}
          contentContainerStyle={{ paddingBottom: aboveHomeBar }}
          ListHeaderComponent={ConnectionBanner}
          ListHeaderComponentStyle={{ paddingHorizontal: LAYOUT.gutter, paddingBottom: 8 }}
          ListEmptyComponent={
            <EmptyState
              tone="success"
              icon="cloud-done-outline"
              title={t('uploads.upToDate')}
              message={t('uploads.upToDateMessage')}
              className="mt-20"
            />
          }
          ListFooterComponent={SyncFooter}
        />
      </View>
      <HomeBarFade />
      {openGroup && (
        <RejectedChangeSheet
          records={records}
          group={openGroup}
          onMovePhotos={() => setGroupToMove(openGroup)}
          onClose={() => setOpenGroup(null)}
        />
      )}
      {groupToMove && <MoveRejectedPhotosSheet group={groupToMove} onClose={() => setGroupToMove(null)} />}
    </Screen>
  );
}
