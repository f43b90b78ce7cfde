import { toPage } from '../../db/json';
import type { Feature } from '../../feature';
import { requireFound } from '../../http/api-error';
import { deleteAbandonedFiles, deleteStoredFiles, getCustomerDirectoryKey } from './document-files';
import { createImageNormalizer } from './normalize-image';
import { selectDocumentViews } from './select-document-views';
import { uploadDocument } from './upload-document';
import { viewDocumentImage } from './view-document-image';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      delete_customer_images: { userId: string };
    }
  }
}

export const documentFeature: Feature = {
  registerRoutes(router, context) {
    const normalizeImage = createImageNormalizer();

    router.addRoute('PUT /bookings/:id/documents/:type', (request) =>
      uploadDocument(context, normalizeImage, request),
    );
    router.addRead('GET /bookings/:id/document-views', selectDocumentViews, (views, request) =>
      toPage(requireFound(views), request),
    );
    router.addRoute('GET /staff/bookings/:id/documents/:type', (request) =>
      viewDocumentImage(context, request),
    );
  },

  createTasks: ({ settings, clock }) => ({
    delete_customer_images: ({ userId }) =>
      deleteStoredFiles(settings.FILES_DIR, getCustomerDirectoryKey(userId)),
    delete_abandoned_uploads: () => deleteAbandonedFiles(settings.FILES_DIR, clock.now()),
  }),

  schedules: [{ task: 'delete_abandoned_uploads', match: '17 * * * *' }],

  staffGrants: {
    document_requirements: [
      'SELECT (booking_id, type, status, version, reviewed_version, reject_reason, file_key, updated_at)',
      'UPDATE (status, reviewed_version, reject_reason)',
    ],
    document_views: ['SELECT'],
  },
};
