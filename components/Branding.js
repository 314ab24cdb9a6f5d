const Branding = () => null;

export default Branding;
