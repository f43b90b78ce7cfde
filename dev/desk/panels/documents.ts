import type { StaffPanel } from '../staff-panel';

// A row's id is "booking/type/version", so that an action reviews the version that was listed.
const REVIEW_LISTED_VERSION = `
  reviewed_version = split_part($1, '/', 3)::integer
  WHERE booking_id = split_part($1, '/', 1)::uuid AND type = split_part($1, '/', 2)::document_type`;

export const documentPanels: StaffPanel[] = [
  {
    title: 'Documents',
    listSql: `
      SELECT concat_ws('/', booking_id, type, version) AS id,
             concat_ws(' · ', booking_no, type) AS title,
             status,
             concat_ws(' · ', customer_name, 'version ' || version, reject_reason) AS detail,
             format('/staff/bookings/%s/documents/%s?version=%s', booking_id, type, version) AS "imagePath"
      FROM document_requirements
      JOIN bookings ON bookings.id = booking_id
      WHERE file_key IS NOT NULL
      ORDER BY booking_no DESC, type`,
    actions: [
      {
        label: 'Approve',
        sql: `UPDATE document_requirements SET status = 'APPROVED', ${REVIEW_LISTED_VERSION}`,
      },
      {
        label: 'Reject',
        sql: `UPDATE document_requirements SET status = 'REJECTED', reject_reason = $2, ${REVIEW_LISTED_VERSION}`,
        fields: [{ label: 'Reason', defaultValue: 'Blurred' }],
      },
    ],
  },
];
