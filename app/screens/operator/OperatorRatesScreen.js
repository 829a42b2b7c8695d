import groupBy from 'lodash/groupBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Row } from '../../components/base';
import { RateCard } from '../../components/catalog/RateCard';
import { RateSheet } from '../../components/catalog/RateSheet';
import { CacheAge, QueryView, Skeleton, SkeletonGroup } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { getBogotaDate } from '../../domain/dates';
import { findRateProblem, RATE_KINDS } from '../../domain/regulatoryRates';
import { useRateHistory } from '../../hooks/catalogEditing';

export function OperatorRatesScreen() {
  const { t } = useTranslation();
  const history = useRateHistory();
  const [editedRate, setEditedRate] = useState(null);
  const ratesByKind = groupBy(history.data, 'kind');
  const getRates = (kind) => ratesByKind[kind] ?? [];
  const outdatedKinds = RATE_KINDS.filter((kind) =>
    findRateProblem(getRates(kind), getBogotaDate()),
  );

  return (
    <Screen title={t('catalog.ratesTitle')} gap="md" onRefresh={history.refetch}>
      <CacheAge query={history} />
      <QueryView query={history} skeleton={<RatesSkeleton />}>
        {() => (
          <>
            <RatesSummary outdatedKinds={outdatedKinds} />
            {RATE_KINDS.map((kind) => (
              <RateCard key={kind} kind={kind} rates={getRates(kind)} onEdit={setEditedRate} />
            ))}
          </>
        )}
      </QueryView>
      {editedRate && <RateSheet rate={editedRate} onClose={() => setEditedRate(null)} />}
    </Screen>
  );
}

function RatesSummary({ outdatedKinds }) {
  const { t } = useTranslation();
  if (outdatedKinds.length === 0) {
    return <Notice tone="success" icon={CircleCheck} message={t('catalog.ratesUpToDate')} />;
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('catalog.outdatedRateCount', { count: outdatedKinds.length })}
      message={outdatedKinds.map((kind) => t(`catalog.rateKinds.${kind}`)).join(' · ')}
    />
  );
}

function RatesSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={48} radius="control" />
      {RATE_KINDS.map((kind) => (
        <Card key={kind}>
          <Row>
            <Skeleton width={44} height={44} radius="control" />
            <Skeleton width="50%" height={18} />
          </Row>
          <Skeleton height={94} radius="control" />
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
