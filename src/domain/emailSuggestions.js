import measureEditDistance from "damerau-levenshtein";

/**
 * Mail providers by the first label of their domain. A regional provider also issues addresses
 * under country suffixes, such as hotmail.co.uk. An exclusive one issues them under no
 * other suffix.
 */
const PROVIDERS = [
  { name: "gmail", suffix: "com", isExclusive: true },
  { name: "googlemail", suffix: "com" },
  { name: "icloud", suffix: "com", isExclusive: true },
  { name: "yahoo", suffix: "com", isRegional: true },
  { name: "hotmail", suffix: "com", isRegional: true },
  { name: "outlook", suffix: "com", isRegional: true },
  { name: "protonmail", suffix: "com", isRegional: true },
  { name: "aol", suffix: "com", isRegional: true },
  { name: "comcast", suffix: "net" },
  { name: "verizon", suffix: "net" },
  { name: "sbcglobal", suffix: "net" },
  { name: "bellsouth", suffix: "net" },
];

// A shorter provider name is one edit from too many real domains: aol, aon, dol.
const MIN_CORRECTABLE_NAME_LENGTH = 5;

/** First labels of real domains that are one edit from a provider's name. */
const REAL_SIMILAR_NAMES = new Set(
  "mail email ymail grail cloud pcloud qcloud ucloud wahoo".split(" "),
);

const COMMON_TOP_LEVEL_DOMAINS = ["com", "net", "org", "edu"];

/** Every entry of the IANA root zone that is one edit from a common top-level domain. */
const REAL_SIMILAR_TOP_LEVEL_DOMAINS = new Set(
  "bet bom cam cm co et eu mom ne nec new next ntt om ong pet vet".split(" "),
);

const COUNTRY_SUFFIX = /^(com?\.)?[a-z]{2}$/;

function isOneEditApart(first, second) {
  return measureEditDistance(first, second).steps === 1;
}

function isProviderName(name, provider) {
  return (
    name === provider.name ||
    (provider.name.length >= MIN_CORRECTABLE_NAME_LENGTH &&
      !REAL_SIMILAR_NAMES.has(name) &&
      isOneEditApart(name, provider.name))
  );
}

function isProviderSuffix(suffix, provider) {
  const isTypedTwice = suffix.replace(".", "") === provider.suffix.repeat(2);
  return suffix === provider.suffix || isTypedTwice || isOneEditApart(suffix, provider.suffix);
}

/** Returns the provider domain that `domain` stands for, or null if it stands for none. */
function findProviderDomain(domain) {
  const [name, ...suffixLabels] = domain.split(".");
  const suffix = suffixLabels.join(".");
  const provider = PROVIDERS.find((candidate) => isProviderName(name, candidate));
  if (!provider) {
    return null;
  }
  const isPublicSuffix = COUNTRY_SUFFIX.test(suffix) || COMMON_TOP_LEVEL_DOMAINS.includes(suffix);
  const isWrongSuffix = provider.isExclusive && name === provider.name && isPublicSuffix;
  if (isWrongSuffix || isProviderSuffix(suffix, provider)) {
    return `${provider.name}.${provider.suffix}`;
  }
  return provider.isRegional && COUNTRY_SUFFIX.test(suffix) ? `${provider.name}.${suffix}` : null;
}

function correctTopLevelDomain(domain) {
  const labels = domain.split(".");
  const typed = labels.pop();
  if (REAL_SIMILAR_TOP_LEVEL_DOMAINS.has(typed)) {
    return domain;
  }
  const corrected = COMMON_TOP_LEVEL_DOMAINS.find((common) => isOneEditApart(typed, common));
  return [...labels, corrected ?? typed].join(".");
}

/** Returns `email` with a likely typo in its domain corrected, or null if there is none. */
export function suggestEmailCorrection(email) {
  const [localPart, domain] = email.trim().toLowerCase().split("@");
  if (!domain) {
    return null;
  }
  const correctedDomain = findProviderDomain(domain) ?? correctTopLevelDomain(domain);
  return correctedDomain === domain ? null : `${localPart}@${correctedDomain}`;
}
