/** The word that a user types to confirm the deletion of an account. */
export const DELETE_CONFIRMATION = 'DELETE';
