import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row } from '../../components/base';
import { PriceReferenceList } from '../../components/catalog/PriceReferenceList';
import { PriceReferenceSheet } from '../../components/catalog/PriceReferenceSheet';
import { EmptyState } from '../../components/feedback';
import { PickerField } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { spacing } from '../../design-system/tokens';
import { useEditableMakes, useEditableModels } from '../../hooks/catalogEditing';

const NEW_REFERENCE = { year: null, median_price: null, source: '' };

export function OperatorPriceReferencesScreen() {
  const { t } = useTranslation();
  const { control, setValue } = useForm({ defaultValues: { make: null, model: null } });
  const [make, model] = useWatch({ control, name: ['make', 'model'] });
  const makes = useEditableMakes();
  const models = useEditableModels(make?.id);
  const [editedReference, setEditedReference] = useState(null);

  return (
    <Screen
      title={t('catalog.pricesTitle')}
      isScrollable={false}
      footer={
        model && (
          <Button
            icon={Plus}
            label={t('catalog.addPrice')}
            onPress={() => setEditedReference(NEW_REFERENCE)}
          />
        )
      }
    >
      <Row align="flex-start" style={styles.section}>
        <PickerField
          control={control}
          name="make"
          label={t('common.make')}
          query={makes}
          onSelect={() => setValue('model', null)}
          flex={1}
        />
        <PickerField
          control={control}
          name="model"
          label={t('common.model')}
          query={models}
          isDisabled={!make}
          flex={1}
        />
      </Row>
      {model ? (
        <PriceReferenceList modelId={model.id} onEdit={setEditedReference} />
      ) : (
        <Column flex={1} style={styles.section}>
          <EmptyState
            icon={Tags}
            title={t('catalog.chooseModelTitle')}
            message={t('catalog.chooseModelMessage')}
          />
        </Column>
      )}
      {editedReference && (
        <PriceReferenceSheet
          model={model}
          reference={editedReference}
          onClose={() => setEditedReference(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
