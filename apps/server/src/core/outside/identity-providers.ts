export interface Identity {
  provider: 'email' | 'apple' | 'google';
  subject: string;
  /** Set only when the provider vouches for the address. */
  email: string | null;
}

export interface IdentityProviders {
  apple: { verify: (token: string) => Promise<Identity> } | null;
  google: { verify: (token: string) => Promise<Identity> } | null;
}
