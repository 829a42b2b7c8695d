import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AGENT_ROLES } from '../../../domain/documents/schemas';
import { Notice } from '../../base';
import { OptionCardsField } from '../../forms';
import { PersonFields } from './fields';

const ROLE_ICONS = { buyer: KeyRound, seller: Tag, thirdParty: UsersRound };

export function AgentStep({ form: { control } }) {
  const { t } = useTranslation();
  const chosenRole = useWatch({ control, name: 'agent.role' });
  return (
    <>
      <OptionCardsField
        control={control}
        name="agent.role"
        label={t('documents.steps.agent.title')}
        options={AGENT_ROLES.map((role) => ({
          value: role,
          icon: ROLE_ICONS[role],
          title: t(`documents.agentRoles.${role}.title`),
          message: t(`documents.agentRoles.${role}.hint`),
        }))}
      />
      {chosenRole === 'thirdParty' && <PersonFields control={control} path="agent.person" />}
      <Notice message={t('documents.agentNotice')} />
    </>
  );
}
