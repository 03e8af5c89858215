/** `linkPattern` matches the part of a pasted profile link that precedes the user name. */
const PROVIDERS = [
  {
    key: "cashapp",
    urlPrefix: "https://cash.app/$",
    linkPattern: /^(https?:\/\/)?(www\.)?cash\.app\/(\$|%24)/i,
    namePattern: /^(?=.*[a-z])[a-z\d]{1,20}$/i,
  },
  {
    key: "venmo",
    urlPrefix: "https://venmo.com/u/",
    linkPattern: /^(https?:\/\/)?(www\.|account\.)?venmo\.com\/u\//i,
    namePattern: /^[\w-]{5,30}$/,
  },
  {
    key: "paypal",
    urlPrefix: "https://paypal.me/",
    linkPattern: /^(https?:\/\/)?(www\.)?paypal\.(me|com\/paypalme)\//i,
    namePattern: /^[a-z\d]{1,20}$/i,
  },
];

// It fits some name patterns, but the account of that name may belong to someone else.
export const PHONE_NUMBER = /^(\d-?){10,15}$/;

const PROVIDER_HOST = /^(www\.)?(cash\.app|venmo\.com|paypal\.me)\/./i;
const HTTPS_LINK = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d+)?([/?#]\S*)?$/i;

function buildProviderUrl(provider, userName) {
  return provider.namePattern.test(userName) ? provider.urlPrefix + userName : null;
}

function parseProfileLink(text) {
  const provider = PROVIDERS.find(({ linkPattern }) => linkPattern.test(text));
  return provider
    ? buildProviderUrl(provider, text.replace(provider.linkPattern, "").replace(/\/$/, ""))
    : null;
}

function parseHttpsLink(text) {
  const link = PROVIDER_HOST.test(text) ? `https://${text}` : text;
  return HTTPS_LINK.test(link) ? link.replace(/^https/i, "https") : null;
}

function parseUserName(text, label) {
  const providerKey = label.toLowerCase().replace(/\s/g, "");
  const provider = PROVIDERS.find(({ key }) => key === providerKey);
  return provider && !PHONE_NUMBER.test(text)
    ? buildProviderUrl(provider, text.replace(/^[$@]\s*/, ""))
    : null;
}

/** Returns the https URL that pays `handle`, or null if that URL would be a guess. */
export function buildPaymentUrl({ label, handle }) {
  const text = handle.trim();
  return parseProfileLink(text) ?? parseHttpsLink(text) ?? parseUserName(text, label);
}
