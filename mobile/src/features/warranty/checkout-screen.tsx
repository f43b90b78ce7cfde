import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { MINUTE_MS } from '@vos/domain/values/duration';
import { formatPaise } from '@vos/domain/values/money';
import type { VehicleDetail } from '@vos/domain/vehicle-detail/contract';
import type { WarrantyOffer } from '@vos/domain/warranty/contract';
import { listOffers } from '@vos/domain/warranty/eligibility';
import { ApiFailure, getFailureCode } from '../../api/failure';
import { useServerTime } from '../../api/use-server-time';
import { useStrings } from '../../i18n/use-strings';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { getVisibleData, QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { WriteButton } from '../../ui/write-button';
import { NumberPlate } from '../vehicles/number-plate';
import { useVehicle } from '../vehicles/queries';
import { DealerContact } from './dealer-contact';
import { PlanTerms } from './plan-terms';
import { useCreatePurchase } from './queries';
import { warrantyStrings } from './strings';
import { useOdometerForm } from './use-odometer-form';

function CheckoutForm({ vehicle, offer }: { vehicle: VehicleDetail; offer: WarrantyOffer }) {
  const t = useStrings(warrantyStrings);
  const navigation = useNavigation();
  const createPurchase = useCreatePurchase();

  function openPurchase(params: ReactNavigation.RootParamList['WarrantyPurchase']): void {
    navigation.dispatch(StackActions.replace('WarrantyPurchase', params));
  }

  function startPurchase(odometerKm: number): void {
    createPurchase.mutate(
      { vehicleId: vehicle.id, planId: offer.id, price: offer.price, odometerKm },
      {
        onSuccess: ({ id }) => openPurchase({ id, shouldCharge: true }),
        onError(error) {
          const pendingId = error instanceof ApiFailure && error.extensions.existingId;
          if (pendingId) openPurchase({ id: pendingId });
        },
      },
    );
  }

  const { control, submitForm } = useOdometerForm(
    { storedKm: vehicle.odometerKm, maxKm: offer.maxOdometerKm },
    startPurchase,
  );
  const footer =
    getFailureCode(createPurchase.error) === 'PAYMENTS_UNAVAILABLE' ? (
      <DealerContact dealer={vehicle.dealer} />
    ) : (
      <>
        <FailureNotice error={createPurchase.error} />
        <WriteButton
          label={t('pay', { amount: formatPaise(offer.price) })}
          isBusy={createPurchase.isPending}
          onPress={submitForm}
        />
      </>
    );

  return (
    <Screen title={t('checkout')} footer={footer}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading">{vehicle.model}</Text>
        <NumberPlate regNo={vehicle.regNo} />
      </Row>
      <FormTextField
        control={control}
        name="odometerText"
        label={t('odometerLabel')}
        hint={t('odometerHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <PlanTerms terms={offer} />
    </Screen>
  );
}

export function CheckoutScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; planId: string }>) {
  const t = useStrings(warrantyStrings);
  const now = useServerTime(MINUTE_MS);
  const query = useVehicle(route.params.vehicleId);
  const vehicle = getVisibleData(query);
  const offer =
    vehicle && listOffers(vehicle, now).items.find(({ id }) => id === route.params.planId);

  if (vehicle && offer) return <CheckoutForm vehicle={vehicle} offer={offer} />;
  return (
    <Screen title={t('checkout')}>
      <QueryContent query={query}>
        {() => <EmptyState title={t('planUnavailable')} text={t('planUnavailableText')} />}
      </QueryContent>
    </Screen>
  );
}
