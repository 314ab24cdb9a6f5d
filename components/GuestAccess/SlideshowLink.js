import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow, SectionLabel} from '../common';
import VenueSheet from '../SlideshowSetup/VenueSheet';

/** The slideshow's own link, which exists in the restricted access modes. */
const SlideshowLink = ({event}) => {
  const {t} = useTranslation('control');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SectionLabel>{t('slideshow:title')}</SectionLabel>
      <ListGroup>
        <ListRow
          hasChevron
          icon="tv-outline"
          title={t('slideshow.link')}
          subtitle={t('slideshow.linkHint')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <VenueSheet
        event={event}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SlideshowLink;
