import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {sizes} from '../../constants/theme';
import Content from './Content';

// Leaves room for the focused field's error and the next control.
const KEYBOARD_OFFSET = 96;

/** A Content that scrolls the focused field clear of the keyboard. */
const Form = props => (
  <Content
    as={KeyboardAwareScrollView}
    bottomOffset={KEYBOARD_OFFSET}
    maxWidth={sizes.formWidth}
    {...props}
  />
);

export default Form;
