import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Text, TextField} from '../common';

const MAX_MESSAGE_LENGTH = 300;

// As on the server, an emoji's two UTF-16 code units count as one character.
const countCharacters = text => [...text.normalize('NFC').trim()].length;

/** Pasted text past the limit is kept, so that the photographer can shorten it. */
const MessageField = ({control, event}) => {
  const {t} = useTranslation('line');
  const count = countCharacters(useWatch({control, name: 'messageText'}));
  const limit = {max: MAX_MESSAGE_LENGTH};

  return (
    <View>
      <TextField
        multiline
        control={control}
        name="messageText"
        label={t('settings.message')}
        placeholder={t('preview.defaultText', {event: event.name})}
        rules={{
          validate: text =>
            countCharacters(text) <= MAX_MESSAGE_LENGTH ||
            t('settings.messageTooLong', limit),
        }}
      />
      <Text
        variant="chartLabel"
        color={count > MAX_MESSAGE_LENGTH ? 'danger' : 'textMuted'}
        aria-label={t('settings.counter', {length: count, ...limit})}
        style={styles.counter}>
        {`${count} / ${MAX_MESSAGE_LENGTH}`}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  counter: {position: 'absolute', top: 2, right: 0},
});

export default MessageField;
