const SessionPhotos = () => null;

export default SessionPhotos;
