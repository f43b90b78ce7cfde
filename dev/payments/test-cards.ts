export const TEST_CARDS = {
  approved: { number: '4111 1111 1111 1111', label: 'Approved' },
  declined: { number: '4000 0000 0000 0002', label: 'Declined' },
  responseLost: { number: '4000 0000 0000 0119', label: 'Paid, but the answer is lost' },
  paidLate: { number: '4000 0000 0000 0259', label: 'Paid 90 seconds late' },
};

export type CardName = keyof typeof TEST_CARDS;

export function findCardName(cardNumber: string): CardName | undefined {
  const toDigits = (text: string) => text.replace(/\D/g, '');
  const names = Object.keys(TEST_CARDS) as CardName[];
  return names.find((name) => toDigits(TEST_CARDS[name].number) === toDigits(cardNumber));
}
