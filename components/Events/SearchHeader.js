import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MAX_NAME_LENGTH} from '../../tools/events/eventForm';
import {Button, Input, LargeHeader} from '../common';

/** Replaces the title of Events while the user searches. */
const SearchHeader = ({text, onChangeText, onCancel}) => {
  const {t} = useTranslation('events');
  return (
    <LargeHeader>
      <Input
        autoFocus
        autoCorrect={false}
        icon="search"
        aria-label={t('list.searchLabel')}
        placeholder={t('list.searchLabel')}
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <Button
        variant="text"
        title={t('common:actions.cancel')}
        onPress={onCancel}
        style={styles.cancel}
      />
    </LargeHeader>
  );
};

const styles = StyleSheet.create({
  input: {flex: 1},
  cancel: {paddingRight: 0},
});

export default SearchHeader;
