import type { Notifier, Push, PushOutcome } from '../../src/ports.ts';

const DELIVERED: PushOutcome = { status: 'delivered' };

export class RecordingNotifier implements Notifier {
  private readonly sentPushes: Push[] = [];

  async sendPushes(pushes: Push[]) {
    this.sentPushes.push(...pushes);
    return pushes.map(() => DELIVERED);
  }

  async getReceipts(receiptIds: string[]) {
    return receiptIds.map(() => DELIVERED);
  }

  getPushesTo(userId: string) {
    return this.sentPushes.filter((push) => push.userId === userId);
  }
}
