/** The stored data has a format version that only a later release can read. */
export class NewerFormatError extends Error {}

/** A write was refused or rejected. Any part of it may still have reached the disk. */
export class StorageWriteError extends Error {}
