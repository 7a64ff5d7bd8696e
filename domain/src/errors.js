/** A rule refused a mutation. `code` is the value that `POST /sync` returns for it. */
export class MutationRejectedError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'MutationRejectedError';
    this.code = code;
  }
}

export const REJECTION_CODES = Object.freeze({
  invalidMutation: 'invalid_mutation',
  forbidden: 'forbidden',
  notFound: 'not_found',
  recordExists: 'record_exists',
  customerHasProjects: 'customer_has_projects',
  siteHasProjects: 'site_has_projects',
  siteCustomerMismatch: 'site_customer_mismatch',
  projectNotEmpty: 'project_not_empty',
  photoPurged: 'photo_purged',
});
