export interface PasskeyTables {
  passkeys: {
    id: string;
    credentialId: string;
    publicKey: Buffer;
    counter: number;
    officerId: string;
    deviceId: string;
    createdAt: string;
    lastUsedAt: string | null;
  };
  passkeyChallenges: {
    challenge: string;
    /** Set for a registration, null for a sign-in. */
    officerId: string | null;
    ipAddress: string;
    expiresAt: string;
  };
}
