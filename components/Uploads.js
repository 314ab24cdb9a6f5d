const Uploads = () => null;

export default Uploads;
