const ConnectCamera = () => null;

export default ConnectCamera;
