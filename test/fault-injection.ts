/** Delays, blocks and fails the calls that a `TestPhone` makes. */
import { advanceTime } from './test-phone';

/** Holds the result of each call of `object[methodName]` until the returned function is called. */
export function delayResults(object, methodName) {
  let releaseResults;
  const releaseSignal = new Promise((resolve) => (releaseResults = resolve));
  const method = object[methodName].bind(object);
  object[methodName] = async (...methodArguments) => {
    const result = await method(...methodArguments);
    await releaseSignal;
    return result;
  };
  return releaseResults;
}

/** Computes the response at once, and delivers it when the returned function is called. */
export function delayResponse(phone, route, buildResponse = (respondNormally) => respondNormally()) {
  let deliverResponse;
  phone.server.routeOverrides[route] = ({ respondNormally }) => {
    const response = buildResponse(respondNormally);
    return new Promise((resolve) => (deliverResponse = () => resolve(response)));
  };
  return async () => {
    deliverResponse();
    await advanceTime(0);
  };
}

/** Makes every write after the first `writeCount` hang, as in a killed app. Returns the undo function. */
export function stopWritesAfter(phone, writeCount) {
  const { recordStorage, secretStorage, settingsStorage } = phone.services;
  let remainingCount = writeCount;
  const spies = [recordStorage, secretStorage, settingsStorage].flatMap((storage) =>
    ['multiSet', 'multiRemove'].map((methodName) => {
      const write = storage[methodName].bind(storage);
      return jest.spyOn(storage, methodName).mockImplementation((entries) => {
        remainingCount -= 1;
        return remainingCount >= 0 ? write(entries) : new Promise(() => undefined);
      });
    }),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

export function failSecretReads(phone, failingName) {
  const { secretStorage } = phone.services;
  return jest.spyOn(secretStorage, 'getSecret').mockImplementation(async (name) => {
    if (name === failingName) throw new Error('Could not decrypt the value');
    return secretStorage.getItem(name);
  });
}

/** Truncates the stored value whose key contains `namePart`, and returns the result. */
export function truncateStoredValue(storage, namePart) {
  const [key, value] = [...storage.values].find(([storedKey]) => storedKey.includes(namePart));
  storage.values.set(key, value.slice(0, -12));
  return storage.values.get(key);
}
