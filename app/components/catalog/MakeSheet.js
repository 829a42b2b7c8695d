import { useTranslation } from 'react-i18next';

import { formatAliases, makeSchema } from '../../domain/catalogEditing';
import { useSaveMake } from '../../hooks/catalogEditing';
import { useSheetForm } from '../../hooks/sheetForm';
import { EditorSheet } from './EditorSheet';
import { AliasesField, NameField } from './NameFields';

/** Edits `make`, or creates it when it has no `id`. */
export function MakeSheet({ make, onSaved, onClose }) {
  const { t } = useTranslation();
  const saveMake = useSaveMake();
  const form = useSheetForm({
    draftKey: `make:${make.id ?? 'new'}`,
    schema: makeSchema,
    defaultValues: { name: make.name, aliases: formatAliases(make.aliases) },
  });

  return (
    <EditorSheet
      title={t(make.id ? 'catalog.editMake' : 'catalog.newMake')}
      form={form}
      onSave={(values) => saveMake.mutateAsync({ id: make.id, ...values }, { onSuccess: onSaved })}
      onClose={onClose}
    >
      <NameField control={form.control} />
      <AliasesField control={form.control} />
    </EditorSheet>
  );
}
