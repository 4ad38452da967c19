/** Reads the state of a `TestPhone` and its server. */
import { computeTotalPoints } from '@/lib/progress/points';
import { listRecords } from '@/lib/records/collection';

export function getPoints(phone) {
  return computeTotalPoints(getCollections(phone));
}

export function listNotifications(phone) {
  return phone.services.notifier.listScheduledNotifications();
}

export function listRequests(server, route) {
  return server.requests.filter((request) => request.route === route);
}

export function listSockets(phone) {
  return phone.services.transport.openWebSocket.mock.results.map(({ value }) => value);
}

export function listSecretNames(phone) {
  return [...phone.services.secretStorage.values.keys()];
}

export function getKeyringName(phone) {
  return `keys.${phone.server.profile.id}`;
}

export function getCollections(phone) {
  return phone.member.repository.collections.getState();
}

export function listPhoneRecords(phone, type) {
  return listRecords(getCollections(phone)[type]);
}

export function getPendingChangeCount(phone) {
  return phone.member.repository.pendingChangeCount.getState();
}
