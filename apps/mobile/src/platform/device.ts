import type { ComponentType } from 'react';
import type { Notifier } from './notifier';

export type SqlValue = string | number | null;

/** One SQLite connection. Parameters bind by position. */
export interface Sql {
  exec(statements: string): Promise<void>;
  run(statement: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  all<Row>(query: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Clock {
  now(): number;
  /** An IANA name. */
  zone(): string;
  /** Returns the function that cancels the call. */
  after(milliseconds: number, callback: () => void): () => void;
}

export interface Haptics {
  doseLogged(): void;
  timerDone(): void;
}

export interface ExportFile {
  append(text: string): Promise<void>;
  share(): Promise<void>;
}

export interface ExportFiles {
  create(name: string): Promise<ExportFile>;
  removeAll(): Promise<void>;
}

export interface PremiumStatus {
  isPremium: boolean;
}

/** The app store. A call rejects when the store is out of reach; a cancelled purchase resolves. */
export interface Billing {
  getStatus(): Promise<PremiumStatus>;
  purchase(): Promise<PremiumStatus>;
  restore(): Promise<PremiumStatus>;
}

export interface AdSlot {
  /** The banner to draw, or null when there is none. */
  load(): Promise<ComponentType | null>;
}

/** The app's whole outside world. Each entry point hands one in. */
export interface Device {
  openDatabase(): Promise<Sql>;
  clock: Clock;
  notifier: Notifier;
  haptics: Haptics;
  exportFiles: ExportFiles;
  newId(): string;
  onForeground(listener: () => Promise<void>): void;
  billing?: Billing;
  adSlot?: AdSlot;
}
