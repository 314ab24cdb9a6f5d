import {useFormat} from '../../tools/i18n/useFormat';
import {Header} from '../common';

const EventHeader = ({event, right}) => {
  const {formatDate} = useFormat();
  return (
    <Header
      title={event.name}
      subtitle={formatDate(event.date, 'full')}
      right={right}
    />
  );
};

export default EventHeader;
