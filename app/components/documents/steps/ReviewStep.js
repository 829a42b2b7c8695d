import { useTranslation } from 'react-i18next';

import { formatNumericDate } from '../../../domain/dates';
import { getVehicleTitle } from '../../../domain/documents/documentSet';
import { formatPartyIdNumber, getPartyName } from '../../../domain/documents/party';
import { detailsSchema } from '../../../domain/documents/schemas';
import { formatPhone } from '../../../domain/identity';
import { formatPesos } from '../../../domain/money';
import { formatKm, formatPercent, formatWholeNumber } from '../../../domain/numbers';
import { Button, Card, Column, DetailRow, SectionHeader } from '../../base';

function describePerson(t, person) {
  return {
    full_name: person.full_name ?? getPartyName(person),
    id_number: `${t(`common.idTypes.${person.id_type}`)} ${formatPartyIdNumber(person)}`,
  };
}

function describeParty(t, party) {
  return {
    ...describePerson(t, party),
    representative:
      party.representative && Object.values(describePerson(t, party.representative)).join(', '),
    address: `${party.address}, ${party.city}`,
    phone: formatPhone(party.phone),
  };
}

function describeVehicle(t, vehicle) {
  const restampedParts = vehicle.restamped_parts.map((part) => t(`documents.parts.${part}`));
  return {
    vehicle: getVehicleTitle(vehicle),
    vehicle_class: `${t(`documents.vehicleClasses.${vehicle.vehicle_class}`)}, ${vehicle.body_type}`,
    color: vehicle.color,
    fuel: t(`common.fuels.${vehicle.fuel}`),
    displacement: `${formatWholeNumber(vehicle.displacement)} ${t('documents.units.cc')}`,
    capacity: formatWholeNumber(vehicle.capacity),
    service_type: t(`documents.serviceTypes.${vehicle.service_type}`),
    engine_number: vehicle.engine_number,
    vin: vehicle.vin ?? t('documents.notApplicable'),
    serial_number: vehicle.serial_number ?? t('documents.notApplicable'),
    chassis_number: vehicle.chassis_number,
    restamped_parts: restampedParts.join(', '),
    armor: t(`documents.armorStates.${vehicle.armor}`),
    registration_city: vehicle.registration_city,
  };
}

function describeTerms(t, price, terms) {
  return {
    price: formatPesos(price),
    payment_terms: terms.payment_terms,
    lien: t(`documents.lienStates.${terms.lien}`),
    lien_creditor: terms.lien_creditor,
    penalty_percent: formatPercent(terms.penalty_percent),
    km: formatKm(terms.km),
    delivery_date: formatNumericDate(terms.delivery_date),
    signing_city: terms.signing_city,
    signing_date: formatNumericDate(terms.signing_date),
  };
}

/** Maps each step to its texts, keyed by field. An empty text is not shown. */
function describeSteps(t, { plate, price, seller, buyer, vehicle, terms, agent }) {
  return {
    plate: { plate },
    seller: describeParty(t, seller),
    buyer: describeParty(t, buyer),
    vehicle: describeVehicle(t, vehicle),
    terms: describeTerms(t, price, terms),
    agent: {
      agent: t(`documents.agentRoles.${agent.role}.title`),
      ...(agent.person && describePerson(t, agent.person)),
    },
  };
}

/** Opens only once every step is valid. */
export function ReviewStep({ form, onEdit }) {
  const { t } = useTranslation();
  const summaries = describeSteps(t, detailsSchema.parse(form.getValues()));

  return Object.entries(summaries).map(([step, texts]) => {
    const title = t(`documents.steps.${step}.name`);
    return (
      <Card key={step} gap="xs">
        <SectionHeader
          title={title}
          trailing={
            <Button
              variant="link"
              isCompact
              label={t('documents.edit')}
              aria-label={`${t('documents.edit')}: ${title}`}
              onPress={() => onEdit(step)}
            />
          }
        />
        <Column gap="sm">
          {Object.entries(texts)
            .filter(([, text]) => text)
            .map(([name, text]) => (
              <DetailRow key={name} label={t(`documents.fields.${name}`)} value={text} />
            ))}
        </Column>
      </Card>
    );
  });
}
