import type { Feature } from '../../feature';
import { sendReminders } from './send-reminders';

export const reminderFeature: Feature = {
  createTasks: (context) => ({ send_reminders: () => sendReminders(context) }),

  // 09:30, 13:30 and 17:30 in Asia/Kolkata.
  schedules: [{ task: 'send_reminders', match: '0 4,8,12 * * *' }],
};
