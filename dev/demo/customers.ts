export const NEW_BUYER = {
  phone: '+919800000001',
  name: 'Asha Kulkarni',
  summary: 'Has booking BK-240117, not yet linked',
};

export const WAITING_BUYER = {
  phone: '+919800000002',
  name: 'Imran Qureshi',
  summary: 'His car is on its way to the dealer',
};

export const OWNER = {
  phone: '+919800000003',
  name: 'Meera Nair',
  summary: 'Owns a car that has done 12,000 km',
  vin: 'MAT7RG0000P000301',
};

export const DEMO_CUSTOMERS = [NEW_BUYER, WAITING_BUYER, OWNER];
