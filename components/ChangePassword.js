const ChangePassword = () => null;

export default ChangePassword;
