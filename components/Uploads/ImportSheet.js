import {useTranslation} from 'react-i18next';

import {Button, ListGroup, ListRow, ProgressBar, Sheet, Text} from '../common';

const SOURCES = [
  {name: 'library', icon: 'images-outline'},
  {name: 'files', icon: 'folder-open-outline'},
];

/** Offers the import's sources, then shows `progress`, which is `{doneCount, totalCount}`. */
const ImportSheet = ({isVisible, progress, onChooseSource, onClose}) => {
  const {t} = useTranslation('uploads');
  return (
    <Sheet isVisible={isVisible} title={t('import.title')} onClose={onClose}>
      {progress ? (
        <>
          <Text variant="rowTitle">{t('import.progress', progress)}</Text>
          <ProgressBar
            label={t('import.title')}
            progress={progress.doneCount / progress.totalCount}
          />
          <Text color="textMuted">{t('import.keepConnected')}</Text>
          <Button
            variant="secondary"
            title={t('import.stop')}
            onPress={onClose}
          />
        </>
      ) : (
        <>
          <ListGroup>
            {SOURCES.map(({name, icon}) => (
              <ListRow
                key={name}
                hasChevron
                icon={icon}
                aria-label={t(`import.${name}.title`)}
                title={t(`import.${name}.title`)}
                subtitle={t(`import.${name}.hint`)}
                onPress={() => onChooseSource(name)}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textMuted">
            {t('import.note')}
          </Text>
        </>
      )}
    </Sheet>
  );
};

export default ImportSheet;
