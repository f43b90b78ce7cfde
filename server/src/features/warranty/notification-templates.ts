import type { NotificationTemplates } from '@vos/domain/notifications/template';
import { formatDate } from '@vos/domain/values/date-format';
import { formatPaise } from '@vos/domain/values/money';

export const warrantyTemplates: NotificationTemplates = {
  WARRANTY_ACTIVATED: ({ model, endsOn }: { model: string; endsOn: string }) => ({
    category: 'WARRANTY',
    screen: 'WarrantyPurchase',
    text: {
      en: {
        title: 'Your extended warranty is active',
        body: `Your ${model} is covered until ${formatDate(endsOn, 'en')}.`,
      },
      hi: {
        title: 'आपकी एक्सटेंडेड वारंटी चालू हो गई है',
        body: `आपकी ${model} ${formatDate(endsOn, 'hi')} तक कवर है।`,
      },
    },
  }),

  WARRANTY_REFUNDED: ({ amount }: { amount: number }) => ({
    category: 'WARRANTY',
    screen: 'WarrantyPurchase',
    text: {
      en: {
        title: 'Warranty payment refunded',
        body: `${formatPaise(amount)} is on its way back to your account.`,
      },
      hi: {
        title: 'वारंटी का भुगतान लौटा दिया गया है',
        body: `${formatPaise(amount)} आपके खाते में वापस आ रहे हैं।`,
      },
    },
  }),
};
