/** The wording of the two checkboxes, by the `consent` value that each one sets. */
export function getConsentOptions(businessName) {
  const sender = (businessName || "this booth").replace(/\.$/, "");
  return {
    updates: { label: "Send me updates", description: `Emails from ${sender}. Stop any time.` },
    raffleOnly: { label: "Enter raffle only", description: "We only write if you win." },
  };
}

/** Returns "updates", "raffleOnly" or "none". */
export function getLeadConsent(lead) {
  if (lead.marketingConsent) {
    return "updates";
  }
  return lead.raffleOnly ? "raffleOnly" : "none";
}

export const WITHOUT_MARKETING_CONSENT = {
  marketingConsent: false,
  consentText: null,
  consentedAt: null,
};

/** Builds a lead's consent fields. Marketing consent records the wording that the guest saw. */
export function buildConsentFields({ consent, businessName, timestamp }) {
  if (consent !== "updates") {
    return { ...WITHOUT_MARKETING_CONSENT, raffleOnly: consent === "raffleOnly" };
  }
  const { label, description } = getConsentOptions(businessName).updates;
  return {
    marketingConsent: true,
    consentText: `${label}. ${description}`,
    consentedAt: timestamp,
    raffleOnly: false,
  };
}
