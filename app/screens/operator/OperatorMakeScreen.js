import sortBy from 'lodash/sortBy';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base';
import { GroupedList } from '../../components/catalog/GroupedList';
import { MakeCard } from '../../components/catalog/MakeCard';
import { MakeSheet } from '../../components/catalog/MakeSheet';
import { ModelRow } from '../../components/catalog/ModelRow';
import { ModelSheet } from '../../components/catalog/ModelSheet';
import { EmptyState } from '../../components/feedback';
import { SearchInput } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { matchesSearch } from '../../domain/catalogEditing';
import { useEditableMakes, useEditableModels } from '../../hooks/catalogEditing';

const MIN_SEARCHABLE_MODEL_COUNT = 8;

export function OperatorMakeScreen({ route }) {
  const { t } = useTranslation();
  const makeId = Number(route.params.makeId);
  const make = useEditableMakes().data?.find(({ id }) => id === makeId);
  const models = useEditableModels(makeId);
  const [search, setSearch] = useState('');
  const [isEditingMake, setIsEditingMake] = useState(false);
  const [editedModel, setEditedModel] = useState(null);
  const matchingModels = models.data?.filter((model) => matchesSearch(model, search));

  function addModel() {
    setEditedModel({
      vehicle_type: models.data?.[0]?.vehicle_type ?? 'car',
      name: search,
      aliases: [],
      first_year: null,
      last_year: null,
    });
  }

  return (
    <Screen
      title={make ? t('catalog.modelsTitle', { make: make.name }) : t('common.make')}
      isScrollable={false}
      footer={<Button icon={Plus} label={t('catalog.addModel')} onPress={addModel} />}
    >
      <GroupedList
        query={models}
        rows={sortBy(matchingModels, 'vehicle_type')}
        getGroupTitle={(model) => t(`catalog.typeFilters.${model.vehicle_type}`)}
        header={
          <>
            {make && (
              <MakeCard make={make} models={models.data} onEdit={() => setIsEditingMake(true)} />
            )}
            {models.data?.length >= MIN_SEARCHABLE_MODEL_COUNT && (
              <SearchInput
                placeholder={t('catalog.searchModel')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </>
        }
        renderRow={(model) => <ModelRow model={model} onPress={() => setEditedModel(model)} />}
        empty={
          <EmptyState
            icon={search ? Search : Car}
            title={t(search ? 'catalog.noModelMatchTitle' : 'catalog.noModelsTitle')}
            message={t(search ? 'catalog.noMakesMessage' : 'catalog.noModelsMessage')}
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
