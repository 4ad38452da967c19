/** The connection to the Pebblestep server. */
export interface Transport {
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;
}
