const NotificationsProvider = ({children}) => children;

export default NotificationsProvider;
