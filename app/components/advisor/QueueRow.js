import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { estimateDebtRatio, getDisplayStatus } from '../../domain/credit';
import { formatPesos } from '../../domain/money';
import { formatPercent } from '../../domain/numbers';
import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Card, Column, Row, Tag, Text } from '../base';
import { DEBT_LEVEL_TONES } from '../credit/DebtRatio';
import { ResponseStatusTag } from '../credit/ResponseStatusTag';

export function QueueRow({ response, onPress }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { application, advisor } = response;
  const { percentage, level } = estimateDebtRatio(application);

  return (
    <Card gap="sm" onPress={onPress}>
      <Column>
        <Row align="flex-start">
          <Text variant="bodyStrong" flex={1}>
            {application.full_name}
          </Text>
          <ResponseStatusTag status={getDisplayStatus(response)} isForAdvisor />
        </Row>
        <Caption>
          {application.id_type} {application.id_number} · {formatTimeAgo(response.created_at)}
        </Caption>
      </Column>
      <Text variant="bodyMedium">
        {t('credit.amountOverTerm', {
          amount: formatPesos(application.amount),
          termMonths: application.term_months,
        })}
      </Text>
      <Row gap="sm" wrap>
        <Tag
          tone={DEBT_LEVEL_TONES[level]}
          label={`${t('credit.debtRatio.title')} ${formatPercent(percentage)}`}
        />
        {advisor && (
          <Tag
            icon={UserRound}
            label={advisor.id === user.id ? t('credit.queue.mine') : advisor.full_name}
          />
        )}
      </Row>
    </Card>
  );
}
