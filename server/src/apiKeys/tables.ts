import type {ApiKeyScope} from '@curbmark/domain/apiKey';

export interface ApiKeyTables {
  apiKeys: {
    id: string;
    name: string;
    scope: ApiKeyScope;
    keyHash: string;
    staleAfterMin: number | null;
    createdAt: string;
    lastRequestAt: string | null;
    revokedAt: string | null;
  };
}
