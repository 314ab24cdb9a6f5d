const EventEditor = () => null;

export default EventEditor;
