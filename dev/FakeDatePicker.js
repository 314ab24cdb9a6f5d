import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** The browser's date input with the props of the native date picker. */
const FakeDatePicker = ({value, onValueChange}) => (
  <input
    type="date"
    defaultValue={lightFormat(value, 'yyyy-MM-dd')}
    onChange={event => {
      if (event.target.value) {
        onValueChange(event, parseISO(event.target.value));
      }
    }}
    style={{colorScheme: 'dark', fontSize: 18, padding: 12, borderRadius: 12}}
  />
);

export default FakeDatePicker;
