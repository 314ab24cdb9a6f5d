import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {usePacks} from '../../tools/api/credits';
import {usePurchases} from '../../tools/stores/PurchasesProvider';
import {Banner, ErrorBanner, useIsTablet} from '../common';
import PackCard from './PackCard';
import SectionMessage from './SectionMessage';

const calculateSavingPercent = (pack, smallestPack) => {
  if (!pack.price || !smallestPack.price) {
    return 0;
  }
  const priceRatio =
    pack.price / pack.credits / (smallestPack.price / smallestPack.credits);
  return Math.floor((1 - priceRatio) * 100);
};

const PurchaseNotice = () => {
  const {t} = useTranslation('account');
  const purchases = usePurchases();
  const {clearPurchaseError} = purchases;

  // The cleanup function runs when the user leaves the tab.
  useFocusEffect(useCallback(() => clearPurchaseError, [clearPurchaseError]));

  if (purchases.hasUndeliveredPurchase) {
    return (
      <Banner
        title={t('packs.undeliveredTitle')}
        message={t('packs.undeliveredMessage')}
        actionLabel={t('common:actions.retry')}
        isActionLoading={purchases.isDelivering}
        onAction={purchases.retryDelivery}
      />
    );
  }
  if (purchases.isPaymentPending) {
    return (
      <Banner
        tone="accent"
        icon="time-outline"
        title={t('packs.pendingTitle')}
        message={t('packs.pendingMessage')}
      />
    );
  }
  return <ErrorBanner error={purchases.purchaseError} />;
};

const PackGrid = ({packs}) => {
  const {buyPack, activeProductId} = usePurchases();
  const isTablet = useIsTablet();

  return (
    <View style={styles.grid}>
      {packs.map(pack => (
        <PackCard
          key={pack.productId}
          pack={pack}
          savingPercent={calculateSavingPercent(pack, packs[0])}
          isBuying={pack.productId === activeProductId}
          disabled={activeProductId !== null}
          style={isTablet ? styles.quarterWidth : styles.halfWidth}
          onPress={() => buyPack(pack)}
        />
      ))}
    </View>
  );
};

const Packs = () => {
  const {t} = useTranslation('account');
  const packs = usePacks();

  return (
    <>
      <PurchaseNotice />
      {packs.data?.length > 0 ? (
        <PackGrid packs={packs.data} />
      ) : (
        <SectionMessage
          query={packs}
          icon="storefront-outline"
          emptyMessage={t('packs.none')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  quarterWidth: {flexGrow: 1, flexBasis: '20%'},
});

export default Packs;
