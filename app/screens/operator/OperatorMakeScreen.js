import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/base';
import { CatalogRow } from '../../components/catalog/CatalogRow';
import { MakeSheet } from '../../components/catalog/MakeSheet';
import { ModelSheet } from '../../components/catalog/ModelSheet';
import { EmptyState, PagedList } from '../../components/feedback';
import { Header, Screen } from '../../components/navigation';
import { formatAliases } from '../../domain/catalogEditing';
import { useEditableMakes, useEditableModels } from '../../hooks/catalogEditing';

export function OperatorMakeScreen({ route }) {
  const { t } = useTranslation();
  const makeId = Number(route.params.makeId);
  const make = useEditableMakes().data?.find(({ id }) => id === makeId);
  const models = useEditableModels(makeId);
  const [isEditingMake, setIsEditingMake] = useState(false);
  const [editedModel, setEditedModel] = useState(null);

  function addModel() {
    setEditedModel({
      vehicle_type: models.data?.[0]?.vehicle_type ?? 'car',
      name: '',
      aliases: [],
      first_year: null,
      last_year: null,
    });
  }

  function describeModel({ first_year: firstYear, last_year: lastYear, aliases }) {
    const years = lastYear ? `${firstYear}–${lastYear}` : t('catalog.sinceYear', { firstYear });
    return [years, formatAliases(aliases)].filter(Boolean).join(' · ');
  }

  const editButton = make && (
    <IconButton
      icon={Pencil}
      label={t('catalog.editMake')}
      onPress={() => setIsEditingMake(true)}
    />
  );

  return (
    <Screen
      header={<Header title={make?.name ?? t('common.make')} trailing={editButton} />}
      isScrollable={false}
      footer={<Button icon={Plus} label={t('catalog.addModel')} onPress={addModel} />}
    >
      <PagedList
        query={models}
        gap="sm"
        renderItem={({ item: model }) => (
          <CatalogRow
            icon={model.vehicle_type === 'car' ? Car : Motorbike}
            title={model.name}
            subtitle={describeModel(model)}
            onPress={() => setEditedModel(model)}
          />
        )}
        empty={
          <EmptyState
            icon={Car}
            title={t('catalog.noModelsTitle')}
            message={t('catalog.noModelsMessage')}
          />
        }
      />
      {isEditingMake && <MakeSheet make={make} onClose={() => setIsEditingMake(false)} />}
      {editedModel && (
        <ModelSheet makeId={makeId} model={editedModel} onClose={() => setEditedModel(null)} />
      )}
    </Screen>
  );
}
