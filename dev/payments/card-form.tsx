import { formatPaise } from '@vos/domain/values/money';
import { Button } from '@vos/mobile/src/ui/button';
import { Choice } from '@vos/mobile/src/ui/choice';
import { Stack } from '@vos/mobile/src/ui/layout';
import { Screen } from '@vos/mobile/src/ui/screen';
import { Text } from '@vos/mobile/src/ui/text';
import { TextField } from '@vos/mobile/src/ui/text-field';
import { useState } from 'react';
import { Modal } from 'react-native';
import { findCardName, TEST_CARDS } from './test-cards';

interface CardFormProps {
  amount: number;
  onSubmit: (cardNumber: string) => void;
  onCancel: () => void;
}

export function CardForm({ amount, onSubmit, onCancel }: CardFormProps) {
  const [cardNumber, setCardNumber] = useState(TEST_CARDS.approved.number);

  return (
    <Modal
      aria-label="Test payment"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <Screen
        title="Test payment"
        onBack={onCancel}
        footer={
          <Button label={`Charge ${formatPaise(amount)}`} onPress={() => onSubmit(cardNumber)} />
        }
      >
        <TextField
          label="Card number"
          hint="No money moves. A number that is not listed is declined."
          inputMode="numeric"
          autoComplete="off"
          value={cardNumber}
          onChangeText={setCardNumber}
        />
        <Stack role="radiogroup" aria-label="Test cards" gap="sm">
          {Object.entries(TEST_CARDS).map(([name, { number, label }]) => (
            <Choice
              key={name}
              isSelected={findCardName(cardNumber) === name}
              onSelect={() => setCardNumber(number)}
            >
              <Text variant="label">{label}</Text>
              <Text color="muted">{number}</Text>
            </Choice>
          ))}
        </Stack>
      </Screen>
    </Modal>
  );
}
