/** Failures of the phone's storage. */

export class StorageReadError extends Error {
  override readonly name: string = 'StorageReadError';
}

/** The value was read, but does not decrypt. */
export class CorruptValueError extends StorageReadError {
  override readonly name = 'CorruptValueError';
}

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}
