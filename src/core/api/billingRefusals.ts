/** The refusals of sign-in and purchases, as [HTTP status, message]. */
export const BILLING_REFUSALS = {
  wrong_code: [403, 'That is not the code that was sent'],
  sign_in_refused: [403, 'The code, link or identity token is not valid, has expired or was used'],
  unknown_sender: [403, 'The store did not send this notification'],
} as const;
