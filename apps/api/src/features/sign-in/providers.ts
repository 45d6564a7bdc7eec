import type { Core } from '../../core';
import type { IdentityProvider } from '../../integrations/oidc/identity-provider';
import { unknownProvider } from './refusals';

export interface ProviderDeps extends Core {
  identityProviders: IdentityProvider[];
}

export function requireProvider({ identityProviders }: ProviderDeps, id: string) {
  const provider = identityProviders.find((candidate) => candidate.id === id);
  if (!provider) throw unknownProvider();
  return provider;
}
