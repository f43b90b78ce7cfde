import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@vos/domain/values/duration';
import { formatPaise } from '@vos/domain/values/money';
import type { VehicleDetail } from '@vos/domain/vehicle-detail/contract';
import type { WarrantyOffers, WarrantyPurchase } from '@vos/domain/warranty/contract';
import { listOffers } from '@vos/domain/warranty/eligibility';
import { buildCoverTimeline } from '@vos/domain/warranty/timeline';
import { useServerTime } from '../../api/use-server-time';
import { useStrings } from '../../i18n/use-strings';
import { useServices } from '../../ports/services';
import { Card } from '../../ui/card';
import { Deferred } from '../../ui/deferred';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { CoverTimeline } from './cover-timeline';
import { DealerContact } from './dealer-contact';
import { OfferCard } from './offer-card';
import { purchaseStrings } from './purchase-strings';
import { STATUS_APPEARANCES } from './status-appearances';
import { warrantyStrings } from './strings';

function PurchaseCard({ purchase }: { purchase: WarrantyPurchase }) {
  const t = useStrings(purchaseStrings);
  const navigation = useNavigation();
  const { id, status, certificateNo, years, paidAmount, price } = purchase;
  const planName = useStrings(warrantyStrings)('plan', { years });
  const detail = certificateNo
    ? t('certificate', { number: certificateNo })
    : `${planName} · ${formatPaise(paidAmount ?? price)}`;

  return (
    <Card flush>
      <ListRow
        {...STATUS_APPEARANCES[status]}
        title={t(`status.${status}`)}
        subtitle={detail}
        onPress={() => navigation.navigate('WarrantyPurchase', { id })}
      />
    </Card>
  );
}

function OffersSection({ vehicle, offers }: { vehicle: VehicleDetail; offers: WarrantyOffers }) {
  const t = useStrings(warrantyStrings);
  const navigation = useNavigation();
  const { paymentProvider } = useServices();
  const { items, noOfferReason } = offers;

  if (noOfferReason === 'ALREADY_COVERED') return null;
  if (noOfferReason) return <Notice text={t(`noOffer.${noOfferReason}`)} />;

  const openCheckout = (planId: string) =>
    navigation.navigate('WarrantyCheckout', { vehicleId: vehicle.id, planId });
  return (
    <Section title={t('plans')}>
      {items.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          onBuy={paymentProvider && (() => openCheckout(offer.id))}
        />
      ))}
      {!paymentProvider && <DealerContact dealer={vehicle.dealer} />}
    </Section>
  );
}

export function WarrantySection({ vehicle }: { vehicle: VehicleDetail }) {
  const t = useStrings(warrantyStrings);
  const now = useServerTime(MINUTE_MS);
  const offers = listOffers(vehicle, now);
  const hasPendingPurchase = vehicle.warrantyPurchases.some(({ status }) => status === 'PENDING');

  return (
    <>
      <Section title={t('title')}>
        <CoverTimeline segments={buildCoverTimeline(vehicle, offers.items, now)} />
        {vehicle.warrantyPurchases.map((purchase) => (
          <PurchaseCard key={purchase.id} purchase={purchase} />
        ))}
      </Section>
      <Deferred>
        {!hasPendingPurchase && <OffersSection vehicle={vehicle} offers={offers} />}
      </Deferred>
    </>
  );
}
