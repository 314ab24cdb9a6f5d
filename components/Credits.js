import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {sizes} from '../constants/theme';
import {useBalance, useRefreshCredits} from '../tools/api/credits';
import {Form, LargeHeader, QueryState, Screen, SectionLabel} from './common';
import BalanceCard from './Credits/BalanceCard';
import Ledger from './Credits/Ledger';
import Packs from './Credits/Packs';
import PromoForm from './Credits/PromoForm';

const Credits = () => {
  const {t} = useTranslation('account');
  const balance = useBalance();
  const refreshCredits = useRefreshCredits();

  useFocusEffect(
    useCallback(() => {
      refreshCredits();
    }, [refreshCredits]),
  );

  return (
    <Screen>
      <LargeHeader title={t('common:tabs.Credits')} />
      <QueryState query={{...balance, refetch: refreshCredits}}>
        {credits => (
          <Form maxWidth={sizes.contentWidth} onRefresh={refreshCredits}>
            <BalanceCard credits={credits} />
            <SectionLabel>{t('packs.title')}</SectionLabel>
            <Packs />
            <SectionLabel>{t('promo.label')}</SectionLabel>
            <PromoForm />
            <SectionLabel>{t('ledger.title')}</SectionLabel>
            <Ledger />
          </Form>
        )}
      </QueryState>
    </Screen>
  );
};

export default Credits;
