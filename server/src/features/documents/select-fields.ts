/** Needs `bookings` in the enclosing query. */
export const bookingDocumentFields = {};
