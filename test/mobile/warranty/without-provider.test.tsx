import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { WarrantySection } from '../../../mobile/src/features/warranty/warranty-section';
import { ServicesContext } from '../../../mobile/src/ports/services';
import { DeviceStoreContext } from '../../../mobile/src/storage/device-state';

const VEHICLE = {
  deliveredOn: '2025-03-15',
  odometerKm: 12_000,
  standardWarrantyYears: 3,
  standardWarrantyKm: 100_000,
  warrantyPurchases: [],
  warrantyPlans: [
    {
      id: 'plan',
      years: 2,
      kmLimit: 150_000,
      price: 12_345_600,
      coveredParts: ['ENGINE'],
      maxVehicleAgeDays: 10_000,
      maxOdometerKm: 80_000,
    },
  ],
};

function renderWithoutProvider(dealer) {
  const launcher = { dialNumber: jest.fn().mockResolvedValue() };
  const deviceStore = createStore(() => ({
    language: 'en',
    clockOffsetMs: 0,
    helpline: '18000000000',
  }));
  render(
    <ServicesContext value={{ launcher }}>
      <DeviceStoreContext value={deviceStore}>
        <NavigationContainer>
          <WarrantySection vehicle={{ ...VEHICLE, dealer }} />
        </NavigationContainer>
      </DeviceStoreContext>
    </ServicesContext>,
  );
  return launcher;
}

test('without a payment provider, plans are listed with no Buy button', async () => {
  renderWithoutProvider(null);

  expect(await screen.findByText('₹1,23,456')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test.each([
  ['Call dealer', '+912000000101', { phone: '+912000000101' }],
  ['Call helpline', '18000000000', null],
])('without a payment provider, %s dials %s', async (name, number, dealer) => {
  const launcher = renderWithoutProvider(dealer);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(launcher.dialNumber).toHaveBeenCalledWith(number);
});
