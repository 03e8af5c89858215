const COMPLETION_DOMAINS = [
  "gmail.com",
  "yahoo.com",
  "hotmail.com",
  "icloud.com",
  "outlook.com",
  "aol.com",
];

/** Returns the common domains that start with whatever follows the "@" in `text`. */
export function listDomainCompletions(text) {
  const [, typedDomain = ""] = text.trim().toLowerCase().split("@");
  return COMPLETION_DOMAINS.filter((domain) => domain.startsWith(typedDomain));
}

export function completeEmail(text, domain) {
  const [localPart] = text.split("@");
  return `${localPart.trim()}@${domain}`;
}
