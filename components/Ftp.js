import EventFtp from './Ftp/EventFtp';
import EventFtpList from './Ftp/EventFtpList';

/** One event's FTP login, or without `eventId` the list of all events. */
const Ftp = ({route}) => {
  const eventId = route.params?.eventId;
  return eventId ? (
    <EventFtp key={eventId} eventId={eventId} />
  ) : (
    <EventFtpList />
  );
};

export default Ftp;
