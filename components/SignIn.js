const SignIn = () => null;

export default SignIn;
