import { Caption, Chip, Column, Divider, Row } from '../app/components/base';
import { useToast } from '../app/context/ToastContext';
import { apiClient } from '../app/services/apiClient';
import { LOGINS } from './logins';

export function TestLogins({ onSession }) {
  const toast = useToast();

  function signIn(contact) {
    apiClient.post('/dev/sessions', { contact }).then(onSession).catch(toast.showError);
  }

  return (
    <Column gap="sm">
      <Divider />
      <Caption>Cuentas de desarrollo</Caption>
      <Row gap="sm" wrap>
        {Object.values(LOGINS).map(({ label, contact }) => (
          <Chip key={contact} label={label} onPress={() => signIn(contact)} />
        ))}
      </Row>
    </Column>
  );
}
