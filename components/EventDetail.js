const EventDetail = () => null;

export default EventDetail;
