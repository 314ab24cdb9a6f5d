import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useLedger} from '../../tools/api/credits';
import {Button, ErrorBanner, ListGroup} from '../common';
import LedgerRow from './LedgerRow';
import SectionMessage from './SectionMessage';

const Ledger = () => {
  const {t} = useTranslation('account');
  // Every ready photo invalidates the ledger, so it is fetched only while shown.
  const ledger = useLedger({enabled: useIsFocused()});

  if (ledger.items.length === 0) {
    return (
      <SectionMessage
        query={ledger}
        icon="receipt-outline"
        emptyMessage={t('ledger.empty')}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {ledger.items.map(entry => (
          <LedgerRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
      {ledger.isFetchNextPageError && <ErrorBanner error={ledger.error} />}
      {ledger.hasNextPage && (
        <Button
          variant="secondary"
          title={t('ledger.showMore')}
          isLoading={ledger.isFetchingNextPage}
          onPress={ledger.loadMore}
        />
      )}
    </>
  );
};

export default Ledger;
