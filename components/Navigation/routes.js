import Branding from '../Branding';
import ChangePassword from '../ChangePassword';
import ConnectCamera from '../ConnectCamera';
import DeleteAccount from '../DeleteAccount';
import EditProfile from '../EditProfile';
import EventDetail from '../EventDetail';
import EventEditor from '../EventEditor';
import Ftp from '../Ftp';
import GuestAccess from '../GuestAccess';
import Line from '../Line';
import PhotoViewer from '../PhotoViewer';
import PresetEditor from '../PresetEditor';
import ResetPassword from '../ResetPassword';
import Review from '../Review';
import SessionPhotos from '../SessionPhotos';
import SignIn from '../SignIn';
import SlideshowPlayer from '../SlideshowPlayer';
import SlideshowSetup from '../SlideshowSetup';
import Uploads from '../Uploads';
import MainTabs from './MainTabs';

// Editors slide up but are not native modals, which would cover the toast and
// the confirm dialog.
const editor = {animation: 'slide_from_bottom', gestureEnabled: false};
const fullscreen = {animation: 'fade', gestureEnabled: false};

export const signedOutRoutes = [
  {name: 'SignIn', component: SignIn},
  {name: 'ResetPassword', component: ResetPassword},
];

export const signedInRoutes = [
  {name: 'Tabs', component: MainTabs},
  {name: 'EventEditor', component: EventEditor, options: editor},
  {name: 'EventDetail', component: EventDetail},
  {name: 'SessionPhotos', component: SessionPhotos},
  {name: 'PhotoViewer', component: PhotoViewer, options: fullscreen},
  {name: 'ConnectCamera', component: ConnectCamera},
  {name: 'Uploads', component: Uploads},
  {name: 'PresetEditor', component: PresetEditor, options: editor},
  {name: 'Branding', component: Branding},
  {name: 'GuestAccess', component: GuestAccess},
  {name: 'Review', component: Review},
  {name: 'SlideshowSetup', component: SlideshowSetup},
  {
    name: 'SlideshowPlayer',
    component: SlideshowPlayer,
    options: {...fullscreen, autoHideHomeIndicator: true},
  },
  {name: 'Line', component: Line},
  {name: 'Ftp', component: Ftp},
  {name: 'EditProfile', component: EditProfile},
  {name: 'ChangePassword', component: ChangePassword},
  {name: 'DeleteAccount', component: DeleteAccount},
];
