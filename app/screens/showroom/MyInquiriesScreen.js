import Clock from 'lucide-react-native/icons/clock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { Row, Tag } from '../../components/base';
import { EmptyState, PagedList } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { InquiryCard } from '../../components/showroom/InquiryCard';
import { useOwnInquiries } from '../../hooks/inquiries';

export function MyInquiriesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOwnInquiries();
  return (
    <Screen title={t('dealer.inquiry.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <InquiryCard inquiry={item}>
            <Row>
              <Tag icon={Clock} tone="warning" label={t('dealer.inquiry.pending')} />
            </Row>
          </InquiryCard>
        )}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t('dealer.inquiry.emptyTitle')}
            message={t('dealer.inquiry.emptyMessage')}
            actionLabel={t('dealer.consignment.viewShowroom')}
            onAction={() => navigation.navigate('Showroom', undefined, { pop: true })}
          />
        }
      />
    </Screen>
  );
}
