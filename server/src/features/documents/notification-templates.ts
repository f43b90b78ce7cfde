import type { DocumentType } from '@vos/domain/documents/requirements';
import { REUPLOAD_PROMPTS } from '@vos/domain/documents/reupload-prompts';
import type { NotificationTemplates } from '@vos/domain/notifications/template';

export const documentTemplates: NotificationTemplates = {
  DOCUMENT_REJECTED: ({ type }: { type: DocumentType }) => ({
    category: 'DOCUMENTS',
    screen: 'Documents',
    text: {
      en: {
        title: REUPLOAD_PROMPTS[type].en,
        body: "Your dealer couldn't accept it. Tap to see why.",
      },
      hi: {
        title: REUPLOAD_PROMPTS[type].hi,
        body: 'डीलर इसे मंज़ूर नहीं कर सके। वजह देखने के लिए टैप करें।',
      },
    },
  }),
};
