/** Replaces the record that has `record.id`, or appends `record` if there is none. */
export function upsertRecord(records, record) {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeRecord(records, recordId) {
  return records.filter(({ id }) => id !== recordId);
}

/** Sets each record's `position` to its index. */
export function assignPositions(records) {
  return records.map((record, position) => ({ ...record, position }));
}
