import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {
  FloatingButton,
  IconButton,
  SegmentedControl,
  useGutter,
} from '../common';
import PhotoBrowser from '../Photos/PhotoBrowser';
import {useImportPhotos} from '../Uploads/useImportPhotos';
import EmptyGallery from './EmptyGallery';
import EventHeader from './EventHeader';
import ExportSheet from './ExportSheet';

const SOURCES = ['all', 'camera', 'import', 'ftp'];

const Gallery = ({event}) => {
  const {t} = useTranslation('events');
  const gutter = useGutter(sizes.formWidth);
  const [source, setSource] = useState('all');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const {openImport, isImporting, importSheet} = useImportPhotos(event.id);

  const renderHeader = selectButton => (
    <EventHeader
      event={event}
      right={
        selectButton && (
          <>
            <IconButton
              icon="download-outline"
              label={t('export.title')}
              onPress={() => setIsExportOpen(true)}
            />
            {selectButton}
          </>
        )
      }
    />
  );

  return (
    <>
      <PhotoBrowser
        eventId={event.id}
        filter={source === 'all' ? {} : {source}}
        renderHeader={renderHeader}
        toolbar={
          <SegmentedControl
            label={t('gallery.source')}
            options={SOURCES.map(value => ({
              value,
              label: t(`sources.${value}`),
            }))}
            value={source}
            onChange={setSource}
            style={[styles.filter, {marginHorizontal: gutter}]}
          />
        }
        emptyState={<EmptyGallery eventId={event.id} source={source} />}
        floatingButton={
          <FloatingButton
            icon="add"
            title={t('gallery.import')}
            isLoading={isImporting}
            onPress={() => openImport()}
          />
        }
      />
      <ExportSheet
        eventId={event.id}
        isVisible={isExportOpen}
        onClose={() => setIsExportOpen(false)}
      />
      {importSheet}
    </>
  );
};

const styles = StyleSheet.create({
  filter: {marginTop: spacing.xs, marginBottom: spacing.md},
});

export default Gallery;
