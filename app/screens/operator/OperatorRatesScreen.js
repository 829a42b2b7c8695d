import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RateCard } from '../../components/catalog/RateCard';
import { RateSheet } from '../../components/catalog/RateSheet';
import { CacheAge, QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { RATE_KINDS } from '../../domain/regulatoryRates';
import { useRateHistory } from '../../hooks/catalogEditing';

export function OperatorRatesScreen() {
  const { t } = useTranslation();
  const history = useRateHistory();
  const [editedRate, setEditedRate] = useState(null);

  return (
    <Screen title={t('catalog.ratesTitle')} gap="md" onRefresh={history.refetch}>
      <CacheAge query={history} />
      <QueryView query={history}>
        {(rates) =>
          RATE_KINDS.map((kind) => (
            <RateCard
              key={kind}
              kind={kind}
              rates={rates.filter((rate) => rate.kind === kind)}
              onEdit={setEditedRate}
            />
          ))
        }
      </QueryView>
      {editedRate && <RateSheet rate={editedRate} onClose={() => setEditedRate(null)} />}
    </Screen>
  );
}
