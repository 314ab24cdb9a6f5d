import {useTranslation} from 'react-i18next';

import {useEvents} from '../../tools/api/events';
import {useFormat} from '../../tools/i18n/useFormat';
import {Button, ListGroup, ListRow, QueryState, Text} from '../common';

const EventChoices = ({excludedId, onChoose}) => {
  const {t} = useTranslation('uploads');
  const {formatDate} = useFormat();
  const query = useEvents();
  const events = query.items.filter(event => event.id !== excludedId);

  const renderEvents = () => (
    <>
      <ListGroup>
        {events.map(event => (
          <ListRow
            key={event.id}
            aria-label={event.name}
            title={event.name}
            subtitle={formatDate(event.date, 'full')}
            onPress={() => onChoose(event)}
          />
        ))}
      </ListGroup>
      {query.hasNextPage && (
        <Button
          variant="text"
          title={t('orphans.moreEvents')}
          isLoading={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </>
  );

  return (
    <QueryState query={query}>
      {() =>
        events.length > 0 ? (
          renderEvents()
        ) : (
          <Text color="textMuted">{t('orphans.noEvents')}</Text>
        )
      }
    </QueryState>
  );
};

export default EventChoices;
