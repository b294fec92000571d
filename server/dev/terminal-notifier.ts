import type { Notifier } from '../src/ports.ts';

export const terminalNotifier: Notifier = {
  async sendPushes(pushes) {
    for (const { userId, title, body, path } of pushes) {
      console.log(`\nPush to user ${userId}, opening ${path}\n${title}\n${body}\n`);
    }
    return pushes.map(() => ({ status: 'delivered' }));
  },
  async getReceipts(receiptIds) {
    return receiptIds.map(() => ({ status: 'delivered' }));
  },
};
