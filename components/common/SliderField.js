import {useController} from 'react-hook-form';

import Slider from './Slider';

/** A Slider bound to the field `name` of a react-hook-form form. */
const SliderField = ({control, name, ...props}) => {
  const {field} = useController({control, name});
  return <Slider value={field.value} onChange={field.onChange} {...props} />;
};

export default SliderField;
