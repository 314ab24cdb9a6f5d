const UploadsProvider = ({children}) => children;

export default UploadsProvider;
