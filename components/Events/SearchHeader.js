import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {MAX_NAME_LENGTH} from '../../tools/events/eventForm';
import {Button, Input, useGutter} from '../common';

/** Replaces the title of Events while the user searches. */
const SearchHeader = ({text, onChangeText, onCancel}) => {
  const {t} = useTranslation('events');
  return (
    <View style={[styles.header, {paddingHorizontal: useGutter()}]}>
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
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.xs,
  },
  input: {flex: 1},
  cancel: {paddingRight: 0},
});

export default SearchHeader;
