const Credits = () => null;

export default Credits;
