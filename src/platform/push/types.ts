export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushGateway {
  /** Registers this device with its platform's push service. Resolves to null where the platform gives no token. */
  registerToken(): Promise<PushToken | null>;
  send(userId: string, title: string, body: string, data?: Record<string, string>): Promise<void>;
}
