const GuestAccess = () => null;

export default GuestAccess;
