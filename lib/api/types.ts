/** Short names for the generated API types. */
import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];
export type Profile = ApiSchemas['Profile'];
export type TokenPair = ApiSchemas['TokenPair'];
export type WireRecord = ApiSchemas['PushRequest']['records'][number];
