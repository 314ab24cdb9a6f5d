const CameraControl = () => null;

export default CameraControl;
