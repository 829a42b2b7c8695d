import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AGENT_ROLES } from '../../../domain/documents/schemas';
import { Caption, Card, Column, IconWell, Notice, Row, Text } from '../../base';
import { Field } from '../../forms';
import { PersonFields } from './fields';

const ROLE_ICONS = { buyer: KeyRound, seller: Tag, thirdParty: UsersRound };

export function AgentStep({ form: { control } }) {
  const { t } = useTranslation();
  const chosenRole = useWatch({ control, name: 'agent.role' });
  return (
    <>
      <Field control={control} name="agent.role">
        {({ onChange }) => (
          <Column role="radiogroup" aria-label={t('documents.steps.agent.title')} gap="md">
            {AGENT_ROLES.map((role) => (
              <Card
                key={role}
                role="radio"
                aria-checked={role === chosenRole}
                isSelected={role === chosenRole}
                onPress={() => onChange(role)}
              >
                <Row>
                  <IconWell icon={ROLE_ICONS[role]} />
                  <Column flex={1}>
                    <Text variant="bodyStrong">{t(`documents.agentRoles.${role}.title`)}</Text>
                    <Caption>{t(`documents.agentRoles.${role}.hint`)}</Caption>
                  </Column>
                </Row>
              </Card>
            ))}
          </Column>
        )}
      </Field>
      {chosenRole === 'thirdParty' && <PersonFields control={control} path="agent.person" />}
      <Notice message={t('documents.agentNotice')} />
    </>
  );
}
