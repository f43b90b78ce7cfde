import { listOffers } from '@vos/domain/warranty/eligibility';
import type { Feature } from '../../feature';
import { requireFound } from '../../http/api-error';
import { downloadCertificate } from './certificate/download-certificate';
import { mailCertificate } from './certificate/mail-certificate';
import { checkPayment } from './check-payment';
import { createPurchase } from './create-purchase';
import { selectEligibilityFacts } from './select-fields';
import { selectPurchase } from './select-purchase';
import { settleDuePurchases } from './settle-due-purchases';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mail_certificate: { purchaseId: string };
    }
  }
}

const EDITABLE_COLUMNS =
  'price, max_vehicle_age_days, max_odometer_km, covered_parts, is_withdrawn';

export const warrantyFeature: Feature = {
  registerRoutes(router, context) {
    router.addRead('GET /vehicles/:id/warranty-plans', selectEligibilityFacts, (vehicle, { now }) =>
      listOffers(requireFound(vehicle), now),
    );
    router.addDirectRead('GET /warranty-purchases/:id', selectPurchase);
    router.addRoute('POST /warranty-purchases', (request) => createPurchase(context, request));
    router.addRoute('POST /warranty-purchases/:id/confirm', (request) =>
      checkPayment(context, request, { isCancelled: false }),
    );
    router.addRoute('POST /warranty-purchases/:id/cancel', (request) =>
      checkPayment(context, request, { isCancelled: true }),
    );
    router.addRoute('GET /warranty-purchases/:id/certificate', (request) =>
      downloadCertificate(context, request),
    );
  },

  createTasks: (context) => ({
    settle_warranty_purchases: () => settleDuePurchases(context),
    mail_certificate: ({ purchaseId }) => mailCertificate(context, purchaseId),
  }),

  schedules: [{ task: 'settle_warranty_purchases', match: '* * * * *' }],

  staffGrants: {
    warranty_plans: [
      'SELECT',
      `INSERT (model, years, km_limit, ${EDITABLE_COLUMNS})`,
      `UPDATE (${EDITABLE_COLUMNS})`,
    ],
    warranty_purchases: ['SELECT'],
  },
};
