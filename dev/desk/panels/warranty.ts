import type { StaffPanel } from '../staff-panel';

export const warrantyPanels: StaffPanel[] = [
  {
    title: 'Warranty plans',
    listSql: `
      SELECT id, format('%s, %s-year plan', model, years) AS title,
             CASE WHEN is_withdrawn THEN 'WITHDRAWN' ELSE 'ON SALE' END AS status,
             format('₹%s · up to %s km', round(price / 100.0, 2), km_limit) AS detail
      FROM warranty_plans
      ORDER BY model, years, km_limit`,
    actions: [
      {
        label: 'Set price',
        sql: 'UPDATE warranty_plans SET price = $2::numeric * 100 WHERE id = $1',
        fields: [{ label: 'Price in rupees', type: 'number' }],
      },
      { label: 'Withdraw', sql: 'UPDATE warranty_plans SET is_withdrawn = true WHERE id = $1' },
      { label: 'Put on sale', sql: 'UPDATE warranty_plans SET is_withdrawn = false WHERE id = $1' },
    ],
  },
  {
    title: 'Warranty purchases',
    listSql: `
      SELECT purchase.id, coalesce(reg_no, vin) AS title, status,
             concat_ws(' · ', certificate_no, starts_on || ' to ' || ends_on,
                       'paid ₹' || round(paid_amount / 100.0, 2), refund_reason) AS detail
      FROM warranty_purchases purchase
      JOIN vehicles ON vehicles.id = vehicle_id
      ORDER BY purchase.created_at DESC`,
    actions: [],
  },
];
