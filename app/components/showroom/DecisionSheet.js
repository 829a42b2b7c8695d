import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useToast } from '../../context/ToastContext';
import { formatPesos } from '../../domain/money';
import { createMoneySchema } from '../../domain/schemas';
import { useDecideConsignment } from '../../hooks/consignments';
import { useValidatedForm } from '../../hooks/forms';
import { Button, Notice, Row } from '../base';
import { ConfirmSheet, Sheet } from '../feedback';
import { AmountField } from '../forms';
import { VehicleRow } from '../listings/VehicleRow';
import { MessageSheet } from '../forms/MessageSheet';

const saleSchema = z.object({ sale_price: createMoneySchema() });
const SHEET_BY_DECISION = {
  approve: ApprovalSheet,
  reject: ReasonSheet,
  remove: ReasonSheet,
  close: SaleSheet,
};

/** Collects what the operator's `decision` needs, and sends it. */
export function DecisionSheet({ consignment, decision, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const decideConsignment = useDecideConsignment();
  const { listing } = consignment;
  const SheetComponent = SHEET_BY_DECISION[decision];
  const text = t(`dealer.operator.decisions.${decision}`, { returnObjects: true });

  async function sendDecision(body) {
    await decideConsignment.mutateAsync({ consignmentId: consignment.id, decision, ...body });
    toast.showSuccess(text.done);
  }

  return (
    <SheetComponent text={text} onSubmit={sendDecision} onClose={onClose}>
      <VehicleRow vehicle={listing} subtitle={formatPesos(listing.asking_price)} />
    </SheetComponent>
  );
}

function ApprovalSheet({ text, onSubmit, ...props }) {
  return (
    <ConfirmSheet
      title={text.title}
      message={text.message}
      confirmLabel={text.confirm}
      onConfirm={onSubmit}
      {...props}
    />
  );
}

function ReasonSheet({ text, onSubmit, ...props }) {
  const { t } = useTranslation();
  return (
    <MessageSheet
      isDestructive
      title={text.title}
      label={t('dealer.operator.reason')}
      hint={text.message}
      suggestions={text.suggestions}
      submitLabel={text.confirm}
      onSubmit={(note) => onSubmit({ note })}
      {...props}
    />
  );
}

function SaleSheet({ text, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const { control, ...form } = useValidatedForm({
    schema: saleSchema,
    defaultValues: { sale_price: null },
  });

  const closeSale = form.submitWith(async (body) => {
    await onSubmit(body);
    onClose();
  });

  return (
    <Sheet title={text.title} onClose={onClose}>
      {children}
      <AmountField control={control} name="sale_price" label={t('dealer.operator.salePrice')} />
      <Notice message={text.message} />
      <Button label={text.confirm} isLoading={form.isSubmitting} onPress={closeSale} />
    </Sheet>
  );
}

/** A card's two decisions. The second is the main one. */
export function DecisionButtons({ decisions, onSelect }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch">
      {decisions.map((decision, index) => (
        <Button
          key={decision}
          isCompact
          flex={1}
          variant={index === 0 ? 'secondary' : 'primary'}
          label={t(`dealer.operator.decisions.${decision}.action`)}
          onPress={() => onSelect(decision)}
        />
      ))}
    </Row>
  );
}
