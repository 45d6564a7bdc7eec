import type { BrokerCash, BrokerKey, LinkFault } from '@wontak/contracts/brokers';
import type { Holding } from '@wontak/contracts/portfolio';
import type { TokenStore } from './token-keeper';

export type BrokerPosition = Pick<
  Holding,
  'symbol' | 'market' | 'name' | 'quantity' | 'avgCost' | 'currency'
>;

export interface AccountStatement {
  /** One for each stock. */
  positions: BrokerPosition[];
  cash: BrokerCash;
  /** The broker declined to say anything about US stocks. */
  domesticOnly: boolean;
}

export interface BrokerAccount {
  number: string;
  /** The part of the number that is safe to show. */
  ending: string;
  /** What the broker's calls name it by. */
  handle: string;
}

export interface BrokerConnection {
  listAccounts(): Promise<BrokerAccount[]>;
  /** The whole account or an error, never a part. */
  readAccount(handle: string): Promise<AccountStatement>;
}

export interface KeyUse {
  tokenStore: TokenStore;
  /** No call starts once this has fired. */
  deadline: AbortSignal;
}

/** The caller sees to it that a key has one connection at a time. */
export type Broker = (key: BrokerKey, use: KeyUse) => BrokerConnection;

/** Carries the broker's code and none of its words, which could quote the request. */
export class BrokerError extends Error {
  override name = 'BrokerError';

  constructor(
    readonly fault: LinkFault,
    readonly code: string,
  ) {
    super(fault);
  }
}
