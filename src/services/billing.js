/** The `Billing` of a build with no app store adapter. docs/billing.md has the contract. */
export const billing = {
  buy: async () => "unavailable",
  restore: async () => "unavailable",
  isUnlocked: async () => false,
};
