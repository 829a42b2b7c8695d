import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { consignmentSaleSchema } from '../../domain/consignments';
import { formatPesos } from '../../domain/money';
import { useDecideConsignment } from '../../hooks/consignments';
import { useSheetForm } from '../../hooks/sheetForm';
import { Button, Notice } from '../base';
import { ConfirmSheet, Sheet } from '../feedback';
import { AmountField, RestoredDraftRow } from '../forms';
import { MessageSheet } from '../forms/MessageSheet';
import { VehicleRow } from '../listings/VehicleRow';

/** Collects what the operator's `decision` needs: "approve", "reject", "remove" or "close". */
export function ConsignmentDecisionSheet({ consignment, decision, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const decideConsignment = useDecideConsignment();
  const { listing } = consignment;
  const text = t(`dealer.operator.decisions.${decision}`, { returnObjects: true });
  const draftKey = `consignment-${decision}:${consignment.id}`;
  const vehicleRow = <VehicleRow vehicle={listing} subtitle={formatPesos(listing.asking_price)} />;

  async function sendDecision(body) {
    await decideConsignment.mutateAsync({ consignmentId: consignment.id, decision, ...body });
    toast.showSuccess(text.done);
  }

  if (decision === 'approve') {
    return (
      <ConfirmSheet
        title={text.title}
        message={text.message}
        confirmLabel={text.confirm}
        onConfirm={sendDecision}
        onClose={onClose}
      >
        {vehicleRow}
      </ConfirmSheet>
    );
  }
  if (decision === 'close') {
    return (
      <SaleSheet text={text} draftKey={draftKey} onSubmit={sendDecision} onClose={onClose}>
        {vehicleRow}
      </SaleSheet>
    );
  }
  return (
    <MessageSheet
      isDestructive
      title={text.title}
      name="note"
      draftKey={draftKey}
      label={t('dealer.operator.reason')}
      hint={text.message}
      suggestions={text.suggestions}
      submitLabel={text.confirm}
      onSubmit={(note) => sendDecision({ note })}
      onClose={onClose}
    >
      {vehicleRow}
    </MessageSheet>
  );
}

function SaleSheet({ text, draftKey, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const { control, ...form } = useSheetForm({
    draftKey,
    schema: consignmentSaleSchema,
    defaultValues: { sale_price: null },
  });

  const closeSale = form.submitWith(async (body) => {
    await onSubmit(body);
    form.deleteDraft();
    onClose();
  });

  return (
    <Sheet title={text.title} onClose={onClose}>
      {children}
      <RestoredDraftRow form={form} />
      <AmountField control={control} name="sale_price" label={t('dealer.operator.salePrice')} />
      <Notice message={text.message} />
      <Button label={text.confirm} isLoading={form.isSubmitting} onPress={closeSale} />
    </Sheet>
  );
}
