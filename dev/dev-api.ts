/** Calls the routes that only the development server has. */
import { requestSignInCode, verifySignInCode } from '@/lib/api/auth-api';
import type { TokenPair } from '@/lib/api/types';
import type { Transport } from '@/lib/services/transport';

async function fetchDevRoute<Body>(transport: Transport, path: string): Promise<Body> {
  const response = await transport.fetch(new Request(`${transport.baseUrl}/dev/${path}`));
  if (!response.ok) throw new Error(`GET /dev/${path} returned status=${response.status}`);
  return response.json();
}

export async function fetchSignInCode(transport: Transport, email: string): Promise<string> {
  return (await fetchDevRoute<{ code: string }>(transport, `sign-in-code?email=${encodeURIComponent(email)}`))
    .code;
}

export async function fetchIsLanguageModelScripted(transport: Transport): Promise<boolean> {
  return (await fetchDevRoute<{ isScripted: boolean }>(transport, 'language-model')).isScripted;
}

export async function fetchTestLoginTokens(transport: Transport, email: string): Promise<TokenPair> {
  await requestSignInCode(transport, email);
  return verifySignInCode(transport, email, await fetchSignInCode(transport, email));
}
