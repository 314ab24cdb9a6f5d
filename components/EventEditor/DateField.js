import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet} from 'react-native';

import {colors} from '../../constants/theme';
import {formatCalendarDate} from '../../tools/events/calendarDates';
import {useFormat} from '../../tools/i18n/useFormat';
import {useServices} from '../../tools/services/ServicesProvider';
import {Button, ListRow, Sheet} from '../common';

const DateField = ({control, name}) => {
  const {t} = useTranslation('events');
  const {formatDate, locale} = useFormat();
  const {DatePicker} = useServices();
  const {field} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const setDate = date => field.onChange(formatCalendarDate(date));

  // Android's picker is a dialog of its own, while iOS draws it inline.
  const picker =
    Platform.OS === 'android' ? (
      isOpen && (
        <DatePicker
          value={parseISO(field.value)}
          onDismiss={close}
          onValueChange={(_, date) => {
            close();
            setDate(date);
          }}
        />
      )
    ) : (
      <Sheet isVisible={isOpen} title={t('editor.date')} onClose={close}>
        <DatePicker
          testID="date-picker"
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
          locale={locale}
          value={parseISO(field.value)}
          onValueChange={(_, date) => setDate(date)}
          style={styles.calendar}
        />
        <Button title={t('common:actions.done')} onPress={close} />
      </Sheet>
    );

  return (
    <>
      <ListRow
        hasChevron
        icon="calendar-outline"
        title={t('editor.date')}
        value={formatDate(field.value, 'full')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {picker}
    </>
  );
};

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});

export default DateField;
