import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {MAX_PROMO_CODE_LENGTH} from '../../constants/account';
import {spacing} from '../../constants/theme';
import {useRedeemCode} from '../../tools/api/credits';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {Button, Input, Text, useToast} from '../common';

const PromoForm = () => {
  const {t} = useTranslation('account');
  const redeem = useRedeemCode();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const hasCode = code.trim() !== '';

  const changeCode = text => {
    setCode(text);
    if (redeem.error) {
      redeem.reset();
    }
  };

  const handleSuccess = ({credits}) => {
    setCode('');
    Keyboard.dismiss();
    showToast(t('credits.added', {count: credits}));
  };

  const redeemCode = () => {
    if (hasCode && !redeem.isPending) {
      redeem.mutate(code, {onSuccess: handleSuccess});
    }
  };

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <Input
          aria-label={t('promo.label')}
          icon="pricetag-outline"
          placeholder={t('promo.placeholder')}
          value={code}
          hasError={redeem.isError}
          maxLength={MAX_PROMO_CODE_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          style={styles.input}
          onChangeText={changeCode}
          onSubmitEditing={redeemCode}
        />
        <Button
          variant={hasCode ? 'primary' : 'secondary'}
          title={t('promo.redeem')}
          disabled={!hasCode}
          isLoading={redeem.isPending}
          onPress={redeemCode}
        />
      </View>
      {redeem.isError && (
        <Text role="alert" variant="caption" color="danger">
          {getErrorMessage(redeem.error)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  form: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  input: {flex: 1},
});

export default PromoForm;
