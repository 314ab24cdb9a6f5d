const ResetPassword = () => null;

export default ResetPassword;
