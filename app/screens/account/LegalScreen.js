import { useTranslation } from 'react-i18next';

import { Caption, Column, Heading, Notice, Text } from '../../components/base';
import { QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useConfig } from '../../hooks/account';
import { LEGAL_TEXTS } from '../../i18n/legalTexts';

/** Shows the privacy policy or the terms, whichever the route is named for. */
export function LegalScreen({ route }) {
  const { t, i18n } = useTranslation();
  const config = useConfig();
  return (
    <Screen title={t(`account.rows.${route.name}`)} gap="xl">
      {i18n.language !== 'es' && <Notice message={t('account.legalInSpanish')} />}
      <QueryView query={config}>
        {({ company, privacy_policy_version: version }) => (
          <>
            {LEGAL_TEXTS[route.name](company).map(({ title, body }) => (
              <Column key={title} gap="xs">
                <Heading variant="subheading">{title}</Heading>
                <Text color="secondaryText" selectable>
                  {body}
                </Text>
              </Column>
            ))}
            <Caption>{t('account.legalVersion', { version })}</Caption>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
