import { maker } from '@vos/domain/maker';
import { formatDate, formatInstant } from '@vos/domain/values/date-format';
import { formatPaise } from '@vos/domain/values/money';
import { formatWholeNumber } from '@vos/domain/values/whole-number';
import { formatCoveredParts } from '@vos/domain/warranty/covered-parts';
import type { Certificate } from './find-certificate';
import { CERTIFICATE_STRINGS } from './strings';

export interface Fact {
  label: string;
  value: string;
}

export type CertificateContent = ReturnType<typeof buildContent>;

/** Every text of the certificate, in its owner's language. An unknown value is empty. */
export function buildContent({ number, purchase, vehicle, owner }: Certificate) {
  const { language } = owner;
  const strings = CERTIFICATE_STRINGS[language];
  const formatDistance = (km: number) => strings.formatKilometres(formatWholeNumber(km));

  const highlights: Fact[] = [
    { label: strings.startsOn, value: formatDate(purchase.startsOn, language) },
    { label: strings.endsOn, value: formatDate(purchase.endsOn, language) },
    { label: strings.kmLimit, value: formatDistance(purchase.kmLimit) },
  ];
  const vehicleFacts: Fact[] = [
    { label: strings.owner, value: owner.name },
    { label: strings.model, value: `${vehicle.model} ${vehicle.variant}` },
    { label: strings.regNo, value: vehicle.regNo ?? '' },
    { label: strings.vin, value: vehicle.vin },
    { label: strings.deliveredOn, value: formatDate(vehicle.deliveredOn, language) },
  ];
  const planFacts: Fact[] = [
    { label: strings.duration, value: strings.formatYears(purchase.years) },
    { label: strings.coveredParts, value: formatCoveredParts(purchase.coveredParts, language) },
    { label: strings.boughtOn, value: formatInstant(purchase.createdAt, language, 'date') },
    { label: strings.odometer, value: formatDistance(purchase.odometerKm) },
    { label: strings.price, value: formatPaise(purchase.price) },
  ];

  return {
    issuer: maker.name[language],
    title: strings.title,
    reference: `${strings.number} ${number}`,
    highlights,
    sections: [
      { heading: strings.vehicleHeading, facts: vehicleFacts },
      { heading: strings.planHeading, facts: planFacts },
    ],
    terms: strings.terms,
  };
}
