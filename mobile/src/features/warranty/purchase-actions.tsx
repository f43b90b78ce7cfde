import { StackActions, useNavigation } from '@react-navigation/native';
import { formatPaise } from '@vos/domain/values/money';
import type { WarrantyPurchase } from '@vos/domain/warranty/contract';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/use-strings';
import { useServices } from '../../ports/services';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { WriteButton } from '../../ui/write-button';
import { purchaseStrings } from './purchase-strings';
import { useShareCertificate } from './queries';
import { warrantyStrings } from './strings';

interface PendingActionsProps {
  price: number;
  onPay: () => void;
  onCancel: () => void;
}

export function PendingActions({ price, onPay, onCancel }: PendingActionsProps) {
  const t = useStrings(purchaseStrings);
  const payLabel = useStrings(warrantyStrings)('pay', { amount: formatPaise(price) });
  const { paymentProvider } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {paymentProvider && <WriteButton label={payLabel} onPress={onPay} />}
      <WriteButton variant="text" label={t('cancel')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title={t('cancelTitle')} onClose={() => setIsConfirming(false)}>
          <Text color="muted">{t('cancelText')}</Text>
          <WriteButton variant="destructive" label={t('cancelConfirm')} onPress={onCancel} />
          <Button
            variant="text"
            label={t('cancelDismiss')}
            onPress={() => setIsConfirming(false)}
          />
        </Sheet>
      )}
    </>
  );
}

export function CertificateButton({ purchase }: { purchase: WarrantyPurchase }) {
  const t = useStrings(purchaseStrings);
  const shareCertificate = useShareCertificate(purchase);
  return (
    <>
      <FailureNotice error={shareCertificate.error} />
      <WriteButton
        icon={FileText}
        label={t('openCertificate')}
        isBusy={shareCertificate.isPending}
        onPress={shareCertificate.mutate}
      />
    </>
  );
}

export function RetryButton({ purchase: { vehicleId, planId } }: { purchase: WarrantyPurchase }) {
  const t = useStrings(commonStrings);
  const navigation = useNavigation();
  const openCheckout = () =>
    navigation.dispatch(StackActions.replace('WarrantyCheckout', { vehicleId, planId }));
  return <WriteButton label={t('retry')} onPress={openCheckout} />;
}
