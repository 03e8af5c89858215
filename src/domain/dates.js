function padTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Formats `date` as "YYYY-MM-DD" in local time. `toISOString` would give the UTC day. */
export function formatLocalDate(date) {
  const month = padTwoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padTwoDigits(date.getDate())}`;
}

/** Parses "YYYY-MM-DD" as local midnight. `new Date(text)` would give UTC midnight. */
export function parseLocalDate(text) {
  const [year, month, day] = text.split("-").map(Number);
  return new Date(year, month - 1, day);
}

/** Formats an ISO timestamp as "YYYY-MM-DD HH:MM:SS" in local time. */
export function formatLocalTimestamp(timestamp) {
  const date = new Date(timestamp);
  const hours = padTwoDigits(date.getHours());
  const minutes = padTwoDigits(date.getMinutes());
  return `${formatLocalDate(date)} ${hours}:${minutes}:${padTwoDigits(date.getSeconds())}`;
}

export function getCurrentTimestamp() {
  return new Date().toISOString();
}
