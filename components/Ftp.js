const Ftp = () => null;

export default Ftp;
