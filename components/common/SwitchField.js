import {useController} from 'react-hook-form';

import SwitchRow from './SwitchRow';

/** A SwitchRow bound to the boolean field `name` of a react-hook-form form. */
const SwitchField = ({control, name, ...props}) => {
  const {field} = useController({control, name});
  return (
    <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />
  );
};

export default SwitchField;
