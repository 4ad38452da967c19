/** The network between the phones and the real server. Every fault comes from the seed. */

const FAULT_PROBABILITY = 0.08;
const FOREIGN_EPOCH = '0'.repeat(32);

export class FaultyNetwork {
  hasFaults = true;
  /** Runs when the server has answered and the phone has not seen the response yet. */
  onResponseInFlight = async () => undefined;
  /** Every push, delivered or lost. Each can arrive again much later. */
  private sentPushes = [];
  private random;

  constructor(random) {
    this.random = random;
  }

  async sendRequest(request) {
    const { method } = request;
    const headers = Object.fromEntries(request.headers);
    const body = (await request.text()) || undefined;
    let { url } = request;
    if (method === 'POST' && url.endsWith('/sync'))
      this.sentPushes.push([url, { method, headers: { ...headers }, body }]);

    // The server answers these as it answers an expired access token and a cursor from before a restore.
    if (this.shouldInjectFault()) headers.authorization = 'Bearer expired';
    if (this.shouldInjectFault(FAULT_PROBABILITY / 4))
      url = url.replace(/since=\w+/, `since=${FOREIGN_EPOCH}`);

    if (this.shouldInjectFault()) throw new TypeError('The request was lost');
    const response = await nodeFetch(url, { method, headers, body });
    const responseBody = (await response.text()) || null;
    if (this.hasFaults) await this.onResponseInFlight();
    if (this.shouldInjectFault()) throw new TypeError('The response was lost');
    return new Response(responseBody, response);
  }

  async repeatEarlierPush() {
    if (this.sentPushes.length === 0) return;
    await (await nodeFetch(...this.random.pickItem(this.sentPushes))).text();
  }

  private shouldInjectFault(probability = FAULT_PROBABILITY) {
    return this.hasFaults && this.random.getFraction() < probability;
  }
}
