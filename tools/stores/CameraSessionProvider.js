const CameraSessionProvider = ({children}) => children;

export default CameraSessionProvider;
