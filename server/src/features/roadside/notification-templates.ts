import type {
  NotificationContent,
  NotificationTemplates,
} from '@vos/domain/notifications/template';
import type { RoadsideStatus } from '@vos/domain/roadside/requests';

const STATUS_TEXTS: Record<RoadsideStatus, NotificationContent['text']> = {
  OPEN: {
    en: {
      title: 'Finding you another responder',
      body: "Your responder can't come. Call the helpline if you can't wait.",
    },
    hi: {
      title: 'दूसरा मैकेनिक ढूँढ रहे हैं',
      body: 'पहले वाला मैकेनिक नहीं आ पाएगा। जल्दी हो, तो हेल्पलाइन पर कॉल करें।',
    },
  },
  ASSIGNED: {
    en: { title: 'Responder assigned', body: "We'll tell you when they set off." },
    hi: { title: 'मैकेनिक तय हो गया है', body: 'उनके निकलते ही हम आपको बताएँगे।' },
  },
  EN_ROUTE: {
    en: { title: 'Help is on the way', body: 'Wait somewhere safe and keep your phone on.' },
    hi: { title: 'मदद रास्ते में है', body: 'किसी सुरक्षित जगह पर रुकें और फ़ोन चालू रखें।' },
  },
  RESOLVED: {
    en: { title: 'Roadside request resolved', body: 'If you still need help, call the helpline.' },
    hi: { title: 'मदद का अनुरोध पूरा हुआ', body: 'अब भी मदद चाहिए, तो हेल्पलाइन पर कॉल करें।' },
  },
  CANCELLED: {
    en: {
      title: 'Roadside request cancelled',
      body: 'Nobody is coming. If you still need help, call the helpline.',
    },
    hi: {
      title: 'मदद का अनुरोध रद्द हुआ',
      body: 'अब कोई नहीं आ रहा है। मदद चाहिए, तो हेल्पलाइन पर कॉल करें।',
    },
  },
};

export const roadsideTemplates: NotificationTemplates = {
  ROADSIDE_STATUS_CHANGED: ({ status }: { status: RoadsideStatus }) => ({
    category: 'ROADSIDE',
    screen: 'RoadsideStatus',
    text: STATUS_TEXTS[status],
  }),
};
